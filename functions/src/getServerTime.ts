import {definePublicCallable} from './shared/defineCallable';
import {emptyRequestSchema} from './shared/requestSchemas';

export const getServerTime = definePublicCallable<'getServerTime'>(
  {},
  emptyRequestSchema,
  async () => ({serverTime: Date.now()}),
);
