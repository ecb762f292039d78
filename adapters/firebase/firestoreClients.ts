import type {FirebaseApp} from 'firebase/app';
import * as fullSdk from 'firebase/firestore';
import * as liteSdk from 'firebase/firestore/lite';
import once from 'lodash/once';

/**
 * Both clients are created on first use. With Metro's inline requires, that
 * also defers loading their modules until after start-up.
 */
export interface FirestoreClients {
  /** One REST request for each call, with no cache and no queue. */
  getLiteFirestore(): liteSdk.Firestore;
  /** For snapshot listeners. */
  getFullFirestore(): fullSdk.Firestore;
}

export const createFirestoreClients = (
  app: FirebaseApp,
  emulator?: {host: string; firestorePort: number},
): FirestoreClients => ({
  getLiteFirestore: once(() => {
    const firestore = liteSdk.getFirestore(app);
    if (emulator) {
      liteSdk.connectFirestoreEmulator(
        firestore,
        emulator.host,
        emulator.firestorePort,
      );
    }
    return firestore;
  }),
  getFullFirestore: once(() => {
    const firestore = fullSdk.getFirestore(app);
    if (emulator) {
      fullSdk.connectFirestoreEmulator(
        firestore,
        emulator.host,
        emulator.firestorePort,
      );
    }
    return firestore;
  }),
});
