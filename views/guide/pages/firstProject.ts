import FolderPlus from 'lucide-react-native/icons/folder-plus';
import {createGuidePage} from '../guidePageModel';

export const firstProject = createGuidePage('firstProject', {
  icon: FolderPlus,
  title: 'Your first project',
  summary: 'From an empty app to the first take in about a minute.',
  sections: [
    {
      heading: 'Create the project',
      steps: [
        'On <b>Projects</b>, tap <b>New</b>.',
        'Enter the project’s name and choose the slating style. Turn on <b>Episodic</b> for a series.',
        'Check <b>Distances</b> and <b>Report paper</b>, choose a logo if you have one, and tap <b>Create project</b>.',
      ],
      paragraphs: [
        'You can change all of this later: tap <b>Edit</b> on the project’s home screen.',
      ],
    },
    {
      heading: 'Log the first take',
      steps: [
        'Tap <b>Start logging</b>.',
        'Tap <b>Create camera A, roll A001 and Day 1</b>.',
        'Tap <b>New Scene</b>, enter the scene number and tap <b>Start</b>.',
        'Tap <b>Next Take</b>. The take is saved, and the next one is ready.',
      ],
    },
    {
      heading: 'In prep',
      paragraphs: [
        'Put your lenses, filters, LUTs and crew in the <b>Library</b>, so that each is one tap on set. Add the body and serial under <b>Cameras</b>, and whoever gets the reports under <b>Distribution</b>.',
        'Open each camera’s first roll under <b>Rolls</b> and choose its media and crew. They print on its report and carry over to the next roll.',
        'If Day 1 was made in prep and has no takes, Log offers <b>Make it today</b> on the morning of the shoot.',
      ],
    },
  ],
});
