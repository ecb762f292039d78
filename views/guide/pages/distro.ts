import Send from 'lucide-react-native/icons/send';
import {createGuidePage} from '../guidePageModel';

export const distro = createGuidePage('distro', {
  icon: Send,
  title: 'Sending to the distro',
  summary: 'One tap opens the email, addressed and with the files attached.',
  sections: [
    {
      heading: 'Set it up once',
      steps: [
        'Open <b>Distribution</b> on the project’s home screen.',
        'Type each address, or paste the whole list from an email or a spreadsheet, and tap <b>Add</b>.',
        'Change the subject and message if you like, and save them. The <b>Project</b>, <b>Day</b> and <b>Date</b> chips are filled in each time, as the example shows.',
      ],
      paragraphs: [
        'Only the project’s owner can change the list. It holds up to 200 addresses.',
      ],
    },
    {
      heading: 'At wrap',
      steps: [
        'On <b>Reports</b>, check the list of files.',
        'Tap <b>Send to distro</b>.',
        'Tap Send in your mail app.',
      ],
      paragraphs: [
        'Rollsheet can’t see whether your mail app sent the message, so look in its outbox if the signal is poor. With no mail account on the phone, you are offered other apps instead.',
        'Sending needs a subscription.',
      ],
    },
  ],
});
