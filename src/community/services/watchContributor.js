import { getRulesAcceptancePath } from '@embellie/domain/community/moderation';
import { collection, doc, query, where } from 'firebase/firestore';
import { toPlainDocument } from '../../services/readFirestore.js';
import { blocksReceived, rulesAccepted, userDocumentReceived } from '../store/contributorSlice.js';
import { watchServer } from './watchServer.js';

/** Keeps the contributor slice in step with the server. Returns a function that stops it. */
export function watchContributor(services, uid, dispatch) {
  const { db } = services.firebase;
  const acceptance = doc(db, getRulesAcceptancePath(uid));
  const stopWatchingAcceptance = watchServer(services, acceptance, (snapshot) => {
    if (snapshot.exists()) dispatch(rulesAccepted());
  });
  const stopWatchingUser = watchServer(services, doc(db, 'users', uid), (snapshot) => {
    if (snapshot.exists()) dispatch(userDocumentReceived(toPlainDocument(snapshot)));
  });
  const blocksQuery = query(collection(db, 'blocks'), where('userId', '==', uid));
  const stopWatchingBlocks = watchServer(services, blocksQuery, ({ docs }) =>
    dispatch(blocksReceived(docs.map(toPlainDocument))),
  );
  return () => {
    stopWatchingAcceptance();
    stopWatchingUser();
    stopWatchingBlocks();
  };
}
