import {createSelector} from '@reduxjs/toolkit';
import {DEFAULT_MAIL_TEMPLATE} from '../domain/mailTemplate';
import type {MailTemplate} from '../domain/mailTemplate';
import {groupRecipients} from '../domain/rowGroups';
import {isLiveRow} from '../domain/rows';
import {selectRowsById} from './rowSelectors';
import type {RootState} from './types';

/** The live recipients, in list order. */
export const selectRecipients = createSelector(
  [
    (state: RootState, projectId: string) =>
      selectRowsById(state, projectId, 'recipients'),
  ],
  rowsById => groupRecipients(rowsById).live,
);

export const selectRecipientAddresses = createSelector(
  [selectRecipients],
  recipients => recipients.map(({row}) => row.email),
);

/** The project's template, or the default one until the owner saves theirs. */
export const selectMailTemplate = createSelector(
  [
    (state: RootState, projectId: string) =>
      selectRowsById(state, projectId, 'templates')[projectId],
  ],
  (template): MailTemplate =>
    template && isLiveRow(template)
      ? {subject: template.subject, message: template.message}
      : DEFAULT_MAIL_TEMPLATE,
);
