import type {FirebaseApp} from 'firebase/app';
import {
  connectFirestoreEmulator as connectFullEmulator,
  getFirestore as createFullClient,
} from 'firebase/firestore';
import type {Firestore as FullFirestore} from 'firebase/firestore';
import {
  connectFirestoreEmulator as connectLiteEmulator,
  getFirestore as createLiteClient,
  setLogLevel as setLiteLogLevel,
} from 'firebase/firestore/lite';
import type {Firestore as LiteFirestore} from 'firebase/firestore/lite';
import once from 'lodash/once';

/**
 * Both clients are created on first use. Metro inlines named imports (not
 * `import *`), so their modules also load only then, after start-up.
 */
export interface FirestoreClients {
  /** One REST request for each call, with no cache and no queue. */
  getLiteFirestore(): LiteFirestore;
  /** For snapshot listeners. */
  getFullFirestore(): FullFirestore;
}

export const createFirestoreClients = (
  app: FirebaseApp,
  emulator?: {host: string; firestorePort: number},
): FirestoreClients => ({
  getLiteFirestore: once(() => {
    // At the level `warn`, a failed request is logged with its rows in plain text.
    setLiteLogLevel('error');
    const firestore = createLiteClient(app);
    if (emulator) {
      connectLiteEmulator(firestore, emulator.host, emulator.firestorePort);
    }
    return firestore;
  }),
  getFullFirestore: once(() => {
    const firestore = createFullClient(app);
    if (emulator) {
      connectFullEmulator(firestore, emulator.host, emulator.firestorePort);
    }
    return firestore;
  }),
});
