import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('projects', {
  title: 'Projects',
  new: 'New',
  newProject: 'New project',
  inviteLink: 'I have an invite link',
  emptyTitle: 'Create your first project',
  emptyMessage:
    'Name the show, pick a slating style and you’re ready to log. It works with no signal.',
  searching: 'Looking for your projects…',
  notSynced:
    'Any projects that you already have will appear after the next sync.',
  shared: 'Shared',
  readOnly: 'Read only',
  summary:
    'Day {dayNumber} · {takeCount, plural, =0 {No takes yet} one {# take} other {# takes}}',
  summaryWithoutDay:
    '{takeCount, plural, =0 {No takes yet} one {# take} other {# takes}}',
});
