import Users from 'lucide-react-native/icons/users';
import {createGuidePage} from '../guidePageModel';

export const sharing = createGuidePage('sharing', {
  icon: Users,
  title: 'Sharing a project',
  summary: 'Let other units log, and production and post read.',
  sections: [
    {
      heading: 'Invite someone',
      steps: [
        'Open <b>Sharing</b> on the project’s home screen.',
        'Enter their address and choose <b>Read</b> or <b>Write</b>.',
        'Tap <b>Invite</b>. They get an email with a link.',
      ],
      paragraphs: [
        'A reader browses takes and makes reports. A writer also logs and edits. Only the owner changes the project’s details, logo, distribution list and sharing.',
        'Inviting and joining each need a connection and a subscription. The project’s card says <b>Shared</b> once someone has joined.',
      ],
    },
    {
      heading: 'Join a project',
      paragraphs: [
        'Tap the button in the invite email, or tap <b>I have an invite link</b> on Projects and paste the link. An invite works once, for 7 days, and only for the address that it was sent to.',
      ],
    },
    {
      heading: 'Change or end it',
      paragraphs: [
        'Tap the permission beside a person to change it, resend their invite or remove them. <b>Stop sharing</b> removes everyone. The project then disappears from their devices, and the takes that they synced stay in it.',
        'To leave someone else’s project, tap <b>Leave project</b> on its home screen. Your latest takes sync first, so it needs a connection.',
      ],
    },
  ],
});
