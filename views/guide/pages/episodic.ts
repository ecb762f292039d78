import Tv from 'lucide-react-native/icons/tv';
import {createGuidePage} from '../guidePageModel';

export const episodic = createGuidePage('episodic', {
  icon: Tv,
  title: 'Episodic shows',
  summary: 'The episode in front of each slate: 104/24A.',
  sections: [
    {
      heading: 'Set the episode',
      steps: [
        'Turn on <b>Episodic</b> when you create or edit the project.',
        'On <b>Log</b>, tap <b>New Scene</b> and enter the episode with the scene.',
      ],
      paragraphs: ['A US slate reads 104/24A and a UK slate reads 104 / 312.'],
    },
    {
      heading: 'Block shooting',
      paragraphs: [
        'Change the episode as often as the day needs, from the slate or from <b>New Scene</b>. Scene 24 of episode 104 and scene 24 of episode 105 count their setups and takes apart.',
      ],
    },
  ],
});
