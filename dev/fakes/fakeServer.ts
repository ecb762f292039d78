import {ServerError} from '../../domain/serverApi';
import type {CallableName, ServerApi} from '../../domain/serverApi';
import type {AuthService, AuthUser} from '../../services/AuthService';
import type {ServerFunctions} from '../../services/ServerFunctions';
import {createFaultInjector} from './faultInjector';
import type {FaultInjector} from './faultInjector';
import {createObservableValue} from './observableValue';

export const createUnreachableError = (method: string): ServerError =>
  new ServerError('unreachable', `Injected failure of ${method}`);

export interface FakeAuth extends AuthService {
  /** Emits `user` as the SDK's signed-in user. */
  setUser(user: AuthUser | null): void;
  faults: FaultInjector<'signInWithCustomToken' | 'signOut'>;
}

/** The token that signs `user` in to a `FakeAuth`. */
export const createFakeCustomToken = ({id, email}: AuthUser): string =>
  `${id} ${email}`;

export const createFakeAuth = (): FakeAuth => {
  const currentUser = createObservableValue<AuthUser | null>(null);
  const faults: FakeAuth['faults'] = createFaultInjector(
    createUnreachableError,
  );
  return {
    faults,
    setUser: currentUser.setValue,
    subscribeToUser: currentUser.subscribe,
    async signInWithCustomToken(customToken) {
      await faults.applyFaults('signInWithCustomToken');
      const [id, email] = customToken.split(' ');
      if (!id || !email) {
        throw new ServerError(
          'unknown',
          `customToken "${customToken}" is not from createFakeCustomToken`,
        );
      }
      currentUser.setValue({id, email});
      return {id, email};
    },
    async signOut() {
      await faults.applyFaults('signOut');
      currentUser.setValue(null);
    },
  };
};

type CallableHandlers = {
  [Name in CallableName]?: (
    request: ServerApi[Name]['request'],
  ) => ServerApi[Name]['response'] | Promise<ServerApi[Name]['response']>;
};

export interface FakeServerFunctions extends ServerFunctions {
  /** A callable without a handler rejects with the reason `unreachable`. */
  handlers: CallableHandlers;
  calls: {name: CallableName; request: object}[];
  faults: FaultInjector<CallableName>;
}

export const createFakeServerFunctions = (): FakeServerFunctions => {
  const functions: FakeServerFunctions = {
    handlers: {getServerTime: () => ({serverTime: Date.now()})},
    calls: [],
    faults: createFaultInjector<CallableName>(createUnreachableError),
    async callFunction(name, request) {
      functions.calls.push({name, request});
      await functions.faults.applyFaults(name);
      const handler = functions.handlers[name];
      if (!handler) {
        throw new ServerError('unreachable', `No fake handler for ${name}`);
      }
      return handler(request);
    },
  };
  return functions;
};
