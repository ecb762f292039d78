import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import {createGuidePage} from '../guidePageModel';

export const backups = createGuidePage('backups', {
  icon: DatabaseBackup,
  title: 'Backups',
  summary: 'Daily encrypted copies of each project that you own.',
  sections: [
    {
      heading: 'What is backed up',
      paragraphs: [
        'Once a day, each of your projects that has changed is backed up from what has synced. The latest 7 backups are kept. Backups are free.',
        'For one at this moment, open <b>Backups</b> in Settings and tap <b>Back up now</b>.',
      ],
    },
    {
      heading: 'Restore a project',
      steps: [
        'Open <b>Backups</b> in Settings.',
        'Tap the backup that you want. Deleted projects are listed too.',
        'Tap <b>Restore as a new project</b>.',
      ],
      paragraphs: [
        'Nothing is overwritten, and the new project is not shared with anyone. If the original still exists, the copy has “(restored)” after its name.',
        'A long show takes a while. Tap <b>Continue in the background</b> to go on working: your open project stays open, and a notice tells you when the copy is ready.',
      ],
    },
    {
      heading: 'A new phone',
      paragraphs: [
        'You don’t need a backup for that. Sign in with the same address, and your projects download by themselves.',
      ],
    },
  ],
});
