const PAGE_SIZE = 100;

/** Returns `query` narrowed to the documents whose fields equal those of `values`. */
export function whereEqual(query, values) {
  return Object.entries(values).reduce(
    (narrowedQuery, [field, value]) => narrowedQuery.where(field, '==', value),
    query,
  );
}

export function hasChanges(data, changes) {
  return Object.entries(changes).some(([field, value]) => data[field] !== value);
}

/**
 * Calls `rewrite(transaction, snapshot)` on every result of `query`, a page per transaction.
 * `rewrite` must take the document out of the results, so an interrupted run can simply restart.
 */
export async function rewriteDocuments(query, rewrite) {
  let documentCount;
  do {
    documentCount = await query.firestore.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(query.limit(PAGE_SIZE));
      for (const snapshot of docs) rewrite(transaction, snapshot);
      return docs.length;
    });
  } while (documentCount === PAGE_SIZE);
}

export function updateDocuments(query, changes) {
  return rewriteDocuments(query, (transaction, { ref }) => transaction.update(ref, changes));
}

export function deleteDocuments(query) {
  return rewriteDocuments(query, (transaction, { ref }) => transaction.delete(ref));
}

/** In epoch milliseconds. The field takes precedence, because a restore resets `createTime`. */
export function getCreationTime(snapshot) {
  return (snapshot.get('createdAt') ?? snapshot.createTime).toMillis();
}
