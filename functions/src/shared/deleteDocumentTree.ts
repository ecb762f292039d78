import {getFirestore} from 'firebase-admin/firestore';
import type {DocumentReference} from 'firebase-admin/firestore';

/**
 * Deletes the document after its subcollections, so that an interrupted run can
 * be found and repeated. `recursiveDelete` alone removes it even on a failure.
 */
export const deleteDocumentTree = async (
  reference: DocumentReference,
): Promise<void> => {
  for (const collection of await reference.listCollections()) {
    await getFirestore().recursiveDelete(collection);
  }
  await reference.delete();
};
