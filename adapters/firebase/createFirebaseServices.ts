import {initializeApp} from 'firebase/app';
import {connectAuthEmulator, initializeAuth} from 'firebase/auth';
import type {Persistence} from 'firebase/auth';
import {connectFunctionsEmulator, getFunctions} from 'firebase/functions';
import type {Services} from '../../services/Services';
import {createAuthService} from './authService';
import {createBillingService} from './billingService';
import {createFirestoreClients} from './firestoreClients';
import {createRemoteStore} from './remoteStore';
import {createServerFunctions} from './serverFunctions';

export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  appId: string;
}

export interface EmulatorAddress {
  host: string;
  authPort: number;
  firestorePort: number;
  functionsPort: number;
}

export interface FirebaseServicesOptions {
  settings: FirebaseSettings;
  persistence: Persistence;
  /** The region that the functions are deployed to; `us-central1` if absent. */
  functionsRegion?: string;
  emulators?: EmulatorAddress;
  /** Distinguishes several instances in one JavaScript runtime. */
  appName?: string;
}

export type FirebaseServices = Pick<
  Services,
  'auth' | 'serverFunctions' | 'billing' | 'remoteStore'
>;

export const createFirebaseServices = ({
  settings,
  persistence,
  functionsRegion,
  emulators,
  appName,
}: FirebaseServicesOptions): FirebaseServices => {
  const app = initializeApp(settings, appName);
  const auth = initializeAuth(app, {persistence});
  const functions = getFunctions(app, functionsRegion);
  if (emulators) {
    const {host, authPort, functionsPort} = emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, {
      disableWarnings: true,
    });
    connectFunctionsEmulator(functions, host, functionsPort);
  }

  const firestoreClients = createFirestoreClients(app, emulators);
  const serverFunctions = createServerFunctions(functions);
  return {
    auth: createAuthService(auth),
    serverFunctions,
    billing: createBillingService(auth, firestoreClients, serverFunctions),
    remoteStore: createRemoteStore(firestoreClients),
  };
};
