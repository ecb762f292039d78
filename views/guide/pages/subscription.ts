import BadgeCheck from 'lucide-react-native/icons/badge-check';
import {createGuidePage} from '../guidePageModel';

export const subscription = createGuidePage('subscription', {
  icon: BadgeCheck,
  title: 'Subscription',
  summary: 'What is free, what needs a plan, and the trial.',
  sections: [
    {
      heading: 'Always free',
      paragraphs: [
        'Projects, logging, previewing and saving reports, syncing your own devices and backups.',
      ],
    },
    {
      heading: 'With a subscription',
      paragraphs: [
        'Sending reports, to the distro or with another app; sharing a project; and joining one. Plans run for 1 month, 6 months or 1 year.',
      ],
    },
    {
      heading: 'The free trial',
      paragraphs: [
        'Choosing your first plan starts a 14-day trial. It takes no payment, and each address gets one. If you cancel, you keep access until the trial ends.',
        'Paying inside the app is not available in this version.',
        'To see your status or cancel, tap <b>Subscription</b> in Settings.',
      ],
    },
    {
      heading: 'Offline, and when it ends',
      paragraphs: [
        'With no signal, your last known status holds until 3 days after the period ends.',
        'When a subscription ends, nothing is deleted and existing shares go on. You can still remove people, but you can’t invite anyone or raise a permission.',
      ],
    },
  ],
});
