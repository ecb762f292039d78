import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('paywall', {
  title: 'Get your reports\nout at wrap',
  sendBenefit: 'Send to your whole distro in one tap',
  shareBenefit: 'Share projects with other units',
  joinBenefit: 'Join projects you are invited to',
  loading: 'Loading plans',
  loadFailed: 'The plans could not be loaded',
  plans: 'Plan',
  planName: '{monthCount, plural, =12 {1 year} one {# month} other {# months}}',
  monthlyPrice: '{price} a month',
  shortJob: 'For a short job',
  saving: 'Save {percent}%',
  startTrial: 'Start {dayCount}-day free trial',
  subscribe: 'Subscribe for {price}',
  trialTerms:
    'Free until {date}, and no payment is taken. Logging and saving files are always free.',
  paidTerms:
    'You have used your free trial. Logging and saving files are always free.',
  restore: 'Restore purchase',
  nothingToRestore: 'No active subscription was found for this account.',
  paymentUnavailable:
    'Payment is not available in this version, and nothing was charged. You can still log takes and save reports to this phone.',
  activated:
    '{isTrial, select, true {Your free trial is running.} other {You’re subscribed.}}',
  notActivated:
    'The subscription has not started yet. Tap Restore purchase to check again.',
  trialUsed: 'This account has already had its free trial.',
  trialingTitle: 'Your free trial\nis running',
  activeTitle: 'You’re subscribed',
  graceMessage:
    'Your last renewal did not go through. Everything keeps working while it is tried again.',
  details: 'Your subscription',
  status: 'Status',
  trialing: 'Free trial',
  active: 'Active',
  grace: 'Renewal overdue',
  cancelled: 'Cancelled',
  renewsOn: 'Renews on',
  endsOn: 'Ends on',
  dueOn: 'Was due on',
  guide: 'How subscriptions work',
  done: 'Done',
  cancel: '{isTrial, select, true {Cancel trial} other {Cancel subscription}}',
  cancelTitle:
    '{isTrial, select, true {Cancel your trial?} other {Cancel your subscription?}}',
  cancelMessage:
    '{isOverdue, select, true {It will not renew} other {You can send and share until {date}}}. After it ends, logging, saving files and the shares that you already have keep working.',
  keep: 'Keep it',
  cancelledNotice:
    'Cancelled.{isOverdue, select, true {} other { You can send and share until {date}.}}',
});
