import type {FirebaseServicesOptions} from '../adapters/firebase/createFirebaseServices';

export const LOOPBACK_HOST = '127.0.0.1';

/** The `demo-` prefix keeps the emulators from contacting a real project. */
export const EMULATOR_PROJECT_ID = 'demo-rollsheet';

export interface BackendPorts {
  auth: number;
  firestore: number;
  functions: number;
  smtp: number;
  devApi: number;
}

/** The ports of `npm run dev`. Tests use free ports instead. */
export const DEV_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 2525,
  devApi: 4100,
  metro: 8081,
  preview: 5173,
} as const;

export const getLoopbackUrl = (port: number): string =>
  `http://${LOOPBACK_HOST}:${port}`;

/** The address and settings that connect the Firebase adapters to the emulators. */
export const getEmulatorOptions = (
  ports: BackendPorts,
  host = LOOPBACK_HOST,
): Pick<FirebaseServicesOptions, 'settings' | 'emulators'> => ({
  settings: {
    apiKey: 'emulator',
    appId: 'emulator',
    projectId: EMULATOR_PROJECT_ID,
  },
  emulators: {
    host,
    authPort: ports.auth,
    firestorePort: ports.firestore,
    functionsPort: ports.functions,
  },
});
