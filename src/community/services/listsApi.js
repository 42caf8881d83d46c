import { collection, getCountFromServer, query, where } from 'firebase/firestore';
import { createDangerReader } from '../../offline/saved/savedDocuments.js';
import {
  readCommittedDocuments,
  readDocument,
  toPlainDocument,
} from '../../services/readFirestore.js';
import { api } from '../../store/api.js';
import { buildListQuery, getListCopyKey, LISTS } from './listQueries.js';
import { refreshStaleToken } from './refreshStaleToken.js';
import { watchServer } from './watchServer.js';

async function readList({ firebase, clock }, request) {
  await firebase.auth.authStateReady();
  if (LISTS[request.listName].isForModerators) {
    await refreshStaleToken(firebase.auth, 'role', 'moderator');
  }
  const items = await readCommittedDocuments(buildListQuery(firebase.db, request));
  return { items, updatedAt: clock.now() };
}

/** Keeps a loaded list and its stored copy current, until no component shows it. */
async function streamList(request, lifecycle) {
  const { services, storedCopies } = lifecycle.extra;
  const [firstLoad] = await Promise.allSettled([lifecycle.cacheDataLoaded]);
  if (firstLoad.status === 'rejected') return;

  const copyKey = getListCopyKey(request);
  const source = buildListQuery(services.firebase.db, request);
  const stopWatching = watchServer(services, source, ({ docs }) => {
    const list = { items: docs.map(toPlainDocument), updatedAt: services.clock.now() };
    lifecycle.updateCachedData(() => list);
    if (copyKey) storedCopies.write(copyKey, list).catch(services.errorReporter.report);
  });
  await lifecycle.cacheEntryRemoved;
  stopWatching();
}

async function countPublishedItems({ auth, db }, { listName, uid }) {
  await auth.authStateReady();
  const source = query(
    collection(db, LISTS[listName].collectionName),
    where('userId', '==', uid),
    where('status', '==', 'published'),
  );
  return (await getCountFromServer(source)).data().count;
}

export const { useGetListQuery, useCountPublishedQuery, useGetDocumentQuery } = api
  .enhanceEndpoints({ addTagTypes: ['Document'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getList: build.query({
        query: (request) => ({
          send: (services) => readList(services, request),
          copyKey: getListCopyKey(request),
          readOffline:
            request.listName === 'trailDangers'
              ? createDangerReader(request.placeId, getListCopyKey(request))
              : undefined,
        }),
        onCacheEntryAdded: streamList,
        keepUnusedDataFor: 0,
      }),
      countPublished: build.query({
        query: (request) => ({ send: ({ firebase }) => countPublishedItems(firebase, request) }),
      }),
      getDocument: build.query({
        query: (path) => ({ send: (services) => readDocument(services, path) }),
        providesTags: (_document, _error, path) => [{ type: 'Document', id: path }],
        keepUnusedDataFor: 0,
      }),
    }),
  });
