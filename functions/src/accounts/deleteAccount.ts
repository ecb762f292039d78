import {defineCallable, LONG_CALL_OPTIONS} from '../shared/defineCallable';
import {emptyRequestSchema} from '../shared/requestSchemas';
import {eraseAccount} from './eraseAccount';

export const deleteAccount = defineCallable<'deleteAccount'>(
  LONG_CALL_OPTIONS,
  emptyRequestSchema,
  async userId => {
    await eraseAccount(userId);
    return {};
  },
);
