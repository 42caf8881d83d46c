import { collection, query, where } from 'firebase/firestore';
import { readDocuments } from '../../services/readFirestore.js';
import { getListCopyKey } from './listQueries.js';

// The most values that Firestore accepts in an `in` filter.
const MAX_FILTER_VALUE_COUNT = 30;

/**
 * Fetches the open dangers of the trails `placeIds` and stores them, so that those trails show
 * them without a connection. The first argument is a thunk's extra argument.
 */
export async function storeTrailDangers({ services, storedCopies }, placeIds) {
  for (let start = 0; start < placeIds.length; start += MAX_FILTER_VALUE_COUNT) {
    const batchIds = placeIds.slice(start, start + MAX_FILTER_VALUE_COUNT);
    const reports = await readDocuments(
      query(
        collection(services.firebase.db, 'dangerReports'),
        where('placeId', 'in', batchIds),
        where('status', '==', 'open'),
      ),
    );
    for (const placeId of batchIds) {
      await storedCopies.write(getListCopyKey({ listName: 'trailDangers', placeId }), {
        items: reports.filter((report) => report.placeId === placeId),
        updatedAt: services.clock.now(),
      });
    }
  }
}
