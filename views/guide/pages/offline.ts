import CloudOff from 'lucide-react-native/icons/cloud-off';
import {createGuidePage} from '../guidePageModel';

export const offline = createGuidePage('offline', {
  icon: CloudOff,
  title: 'Working offline',
  summary: 'Everything on set works with no signal.',
  sections: [
    {
      heading: 'With no signal',
      paragraphs: [
        'After your first sign-in, logging, editing and reports need no connection. A take shows in the list only once it is saved, encrypted, on the phone.',
        'Changes wait on the phone and sync by themselves when you are back online.',
      ],
    },
    {
      heading: 'Is it synced?',
      paragraphs: [
        'The cloud at the top of Log, each project’s card and <b>Settings</b> say when you last synced and how many changes are waiting. <b>Sync now</b> tries straight away.',
      ],
    },
    {
      heading: 'Two people, one take',
      paragraphs: [
        'If two people edit the same take, the later edit wins. If both log the same slate and take on one camera, both are kept and flagged. Takes from another phone never move your slate, camera or roll, but they count towards your next take and clip when they are on the same camera.',
      ],
    },
    {
      heading: 'Unsynced takes',
      paragraphs: [
        'If you are removed from a project, or changed to a reader, before your takes have synced, they are kept under <b>Unsynced takes</b> in Settings. Save them as CSV there, for free, and pass the file to the owner.',
      ],
    },
  ],
});
