import { useSelector } from 'react-redux';
import { selectUid } from '../../store/sessionSlice.js';
import { selectUnsentWrites } from '../../store/writeQueueSlice.js';
import { LISTS } from '../services/listQueries.js';
import { applyUnsentWrites } from '../store/applyUnsentWrites.js';
import { useLiveList } from './useLiveList.js';

/** A live list of the account's own documents, including the changes that are still queued. */
export function useOwnList(listName, parameters = {}) {
  const uid = useSelector(selectUid);
  const writes = useSelector(selectUnsentWrites);
  const list = useLiveList(listName, uid && { uid, ...parameters });
  return { ...list, items: applyUnsentWrites(list.items, writes, LISTS[listName].collectionName) };
}
