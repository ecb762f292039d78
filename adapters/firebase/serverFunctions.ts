import {httpsCallable} from 'firebase/functions';
import type {Functions} from 'firebase/functions';
import {LONG_CALL_TIMEOUT_SECONDS} from '../../domain/serverApi';
import type {CallableName, ServerApi} from '../../domain/serverApi';
import type {ServerFunctions} from '../../services/ServerFunctions';
import {REQUEST_TIMEOUT_MS, runServerRequest} from './runServerRequest';

const LONG_CALLS: readonly CallableName[] = [
  'backupProject',
  'restoreBackup',
  'deleteAccount',
];

export const createServerFunctions = (
  functions: Functions,
): ServerFunctions => ({
  callFunction: <Name extends CallableName>(
    name: Name,
    request: ServerApi[Name]['request'],
  ) => {
    const timeoutMs = LONG_CALLS.includes(name)
      ? LONG_CALL_TIMEOUT_SECONDS * 1000
      : REQUEST_TIMEOUT_MS;
    const sendRequest = httpsCallable<
      ServerApi[Name]['request'],
      ServerApi[Name]['response']
    >(functions, name, {timeout: timeoutMs});
    return runServerRequest(
      async () => (await sendRequest(request)).data,
      timeoutMs,
    );
  },
});
