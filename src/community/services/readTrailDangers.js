import { splitIntoChunks } from '@embellie/domain/offline/packPaths';
import { collection, query, where } from 'firebase/firestore';
import { readCommittedDocuments } from '../../services/readFirestore.js';
import { MAX_FILTER_VALUE_COUNT } from './listQueries.js';

/** Resolves to the open danger reports of the trails `placeIds`. */
export async function readTrailDangers({ firebase }, placeIds) {
  const readBatch = (batchIds) =>
    readCommittedDocuments(
      query(
        collection(firebase.db, 'dangerReports'),
        where('placeId', 'in', batchIds),
        where('status', '==', 'open'),
      ),
    );
  const batches = splitIntoChunks(placeIds, MAX_FILTER_VALUE_COUNT);
  return (await Promise.all(batches.map(readBatch))).flat();
}
