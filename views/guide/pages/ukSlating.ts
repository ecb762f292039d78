import Hash from 'lucide-react-native/icons/hash';
import {createGuidePage} from '../guidePageModel';

export const ukSlating = createGuidePage('ukSlating', {
  icon: Hash,
  title: 'UK slating',
  summary: 'One running slate number: 312, 313, 314.',
  sections: [
    {
      heading: 'Slate numbers',
      paragraphs: [
        '<b>New Setup</b> adds 1 to the slate number, and the take goes back to 1. <b>New Scene</b> asks for the scene, which is recorded on each take beside its slate number.',
        'To start from another number, or to go back for a pickup, tap the slate and type it. <b>New Setup</b> skips the numbers that the camera has already shot.',
      ],
    },
    {
      heading: 'A second phone or unit',
      paragraphs: [
        'A phone that joins the project starts after the highest slate of its unit. Tap <b>Carry on</b> there to join the slate of the day’s last take instead. Give a second unit its own range, such as 1001 upwards, so that the two never meet.',
      ],
    },
  ],
});
