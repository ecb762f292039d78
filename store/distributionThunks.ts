import difference from 'lodash/difference';
import {v4 as createUuid} from 'uuid';
import {MAX_RECIPIENTS} from '../domain/limits';
import type {MailTemplate} from '../domain/mailTemplate';
import {selectRecipientAddresses, selectRecipients} from './distribution';
import {deleteGroup, patchGroup} from './rowGroupThunks';
import {commitChanges} from './rowThunks';
import type {AppThunk} from './types';

/** Appends the `addresses` that the list does not have. */
export const addRecipients = (
  projectId: string,
  addresses: readonly string[],
): AppThunk<Promise<void>> =>
  commitChanges(projectId, state => {
    const recipients = selectRecipients(state, projectId);
    const newAddresses = difference(
      addresses,
      selectRecipientAddresses(state, projectId),
    );
    const recipientCount = recipients.length + newAddresses.length;
    if (recipientCount > MAX_RECIPIENTS) {
      throw new RangeError(
        `Recipient count ${recipientCount} exceeds ${MAX_RECIPIENTS}`,
      );
    }
    const firstPosition = (recipients.at(-1)?.row.position ?? -1) + 1;
    return {
      rows: newAddresses.map((email, index) => ({
        table: 'recipients',
        row: {
          id: createUuid(),
          projectId,
          deletedAt: null,
          email,
          position: firstPosition + index,
        },
      })),
    };
  });

/** Resolves to the undo function, or to `null` if `address` is not listed. */
export const removeRecipient =
  (
    projectId: string,
    address: string,
  ): AppThunk<Promise<(() => Promise<void>) | null>> =>
  async (dispatch, getState) => {
    const recipient = selectRecipients(getState(), projectId).find(
      ({row}) => row.email === address,
    );
    return recipient ? dispatch(deleteGroup('recipients', recipient)) : null;
  };

/** Swaps `address` with its neighbour and numbers the list from zero. */
export const moveRecipient = (
  projectId: string,
  address: string,
  offset: -1 | 1,
): AppThunk<Promise<void>> =>
  commitChanges(projectId, state => {
    const recipients = [...selectRecipients(state, projectId)];
    const index = recipients.findIndex(({row}) => row.email === address);
    if (index === -1 || !recipients[index + offset]) {
      return {};
    }
    recipients.splice(index + offset, 0, ...recipients.splice(index, 1));
    return {
      rows: recipients.flatMap((recipient, position) =>
        recipient.row.position === position
          ? []
          : patchGroup('recipients', recipient, {position}),
      ),
    };
  });

export const saveMailTemplate = (
  projectId: string,
  template: MailTemplate,
): AppThunk<Promise<void>> =>
  commitChanges(projectId, () => ({
    rows: [
      {
        table: 'templates',
        row: {id: projectId, projectId, deletedAt: null, ...template},
      },
    ],
  }));
