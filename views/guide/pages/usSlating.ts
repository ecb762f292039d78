import CaseUpper from 'lucide-react-native/icons/case-upper';
import {createGuidePage} from '../guidePageModel';

export const usSlating = createGuidePage('usSlating', {
  icon: CaseUpper,
  title: 'US slating',
  summary: 'Scene and setup letter: 24, 24A, 24B.',
  sections: [
    {
      heading: 'Scenes and setups',
      steps: [
        'Tap <b>New Scene</b> and enter the scene, such as 24, A24 or 41+122. Its first setup has no letter.',
        'Tap <b>New Setup</b> for 24A, then 24B. The take goes back to 1.',
      ],
      paragraphs: [
        'The letters skip I and O, which look like 1 and 0. After Z come AA and AB.',
      ],
    },
    {
      heading: 'Going back to a scene',
      paragraphs: [
        'Enter a scene that has been shot before, and Rollsheet offers its next unused letter, or more takes of its last setup.',
        'For a pickup on an earlier setup, tap the slate and type its letter. <b>New Setup</b> then skips the letters that the camera has already shot.',
      ],
    },
    {
      heading: 'Correcting the slate',
      paragraphs: [
        'Tap the slate to change the scene, setup, take or clip. A slate and take that the camera already has, on any day, is flagged, and never refused.',
      ],
    },
  ],
});
