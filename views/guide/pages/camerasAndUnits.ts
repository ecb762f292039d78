import Video from 'lucide-react-native/icons/video';
import {createGuidePage} from '../guidePageModel';

export const camerasAndUnits = createGuidePage('camerasAndUnits', {
  icon: Video,
  title: 'Several cameras and units',
  summary:
    'One tap for every rolling camera, and a second unit on its own days.',
  sections: [
    {
      heading: 'Two cameras or more',
      steps: [
        'Add each camera under <b>Cameras</b> on the project’s home screen.',
        'At the top of <b>Log</b>, switch to each camera by its letter and set its roll, lens and settings. Each camera keeps its own.',
        'Tap <b>Rolling</b>, beside the slate, and tick the cameras that are turning over.',
        'On a camera that has no frame rate, shutter, ISO, white balance or LUT yet, <b>Same as A</b> copies them.',
        '<b>Next Take</b> now logs one take on each of them.',
      ],
      paragraphs: [
        'Take numbers are per camera. When a camera joins a slate late, one tap starts it on the other camera’s take. The number beside <b>Undo</b> circles the take on every camera. When you circle one in the list, one more tap circles it on the others.',
      ],
    },
    {
      heading: 'Taking over on another phone',
      paragraphs: [
        'A phone that has not logged in the project yet offers <b>Carry on</b>. It picks up the slate of the day’s last take, with each camera’s settings.',
      ],
    },
    {
      heading: 'A body swap',
      paragraphs: [
        'Change the body or serial under <b>Cameras</b>. If a roll has been shot on it, choose <b>New body from now on</b> to leave earlier reports as they are, or <b>Correct earlier rolls</b> for a typing mistake. After a swap, reload, so that the next roll carries the new body.',
      ],
    },
    {
      heading: 'A second unit',
      steps: [
        'Share the project with their assistant, with <b>Write</b> permission.',
        'They add a day under <b>Days</b> with their own unit name, and a camera with its own letter under <b>Cameras</b>.',
        'At the top of <b>Log</b>, they choose that day and that camera, and start its first roll.',
      ],
      paragraphs: [
        'Each unit counts its own days, and each phone keeps its own slate, camera and roll. The unit’s name is added to its report files.',
        'If two phones add the same day, camera or roll with no signal, they become one when they sync, with the takes of both.',
      ],
    },
  ],
});
