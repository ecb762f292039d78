import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  onSnapshot,
  query,
  Timestamp,
  where,
} from 'firebase/firestore';
import {parseParticipant} from '../../domain/rowSchemas';
import type {RemoteStore} from '../../services/RemoteStore';
import type {FirestoreClients} from './firestoreClients';
import {createRemoteRequests, toRemoteDocument} from './remoteStoreRequests';

export const createRemoteStore = ({
  getLiteFirestore,
  getFullFirestore,
}: FirestoreClients): RemoteStore => ({
  ...createRemoteRequests(getLiteFirestore),

  subscribeToRows: ({projectId, table, minSyncedAt}, onDocuments, onError) =>
    onSnapshot(
      query(
        collection(getFullFirestore(), 'projects', projectId, table),
        where('syncedAt', '>=', Timestamp.fromMillis(minSyncedAt)),
      ),
      snapshot => {
        const changes = snapshot
          .docChanges()
          .filter(({type}) => type !== 'removed');
        if (changes.length > 0) {
          onDocuments(changes.map(change => toRemoteDocument(change.doc)));
        }
      },
      onError,
    ),

  subscribeToProject: (projectId, onDocument, onError) =>
    onSnapshot(
      doc(getFullFirestore(), 'projects', projectId),
      snapshot => {
        if (snapshot.exists()) {
          onDocument(toRemoteDocument(snapshot));
        }
      },
      onError,
    ),

  subscribeToParticipants: (projectId, onParticipants, onError) =>
    onSnapshot(
      collection(getFullFirestore(), 'projects', projectId, 'participants'),
      {includeMetadataChanges: true},
      ({docs, metadata}) => {
        // Offline, the SDK emits its empty cache, which is not "no participants".
        if (!metadata.fromCache) {
          onParticipants(
            docs.flatMap(snapshot => parseParticipant(snapshot.data()) ?? []),
          );
        }
      },
      onError,
    ),

  async reconnect() {
    await disableNetwork(getFullFirestore());
    await enableNetwork(getFullFirestore());
  },
});
