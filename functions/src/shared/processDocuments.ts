import type {Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';

/** Bounds memory, since a job may hold a whole project. */
const CONCURRENT_JOB_COUNT = 4;

/** Runs a job for every result of `query`, and then reports the failed ones. */
export const processDocuments = async <Data>(
  query: Query<Data>,
  processDocument: (document: QueryDocumentSnapshot<Data>) => Promise<void>,
): Promise<void> => {
  const {docs} = await query.get();
  const errors: unknown[] = [];
  for (const documents of chunk(docs, CONCURRENT_JOB_COUNT)) {
    await Promise.all(
      documents.map(document =>
        processDocument(document).catch(error => errors.push(error)),
      ),
    );
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `${errors.length} of ${docs.length} jobs failed; the first with ${errors[0]}`,
    );
  }
};
