const TRIP_ITEM_COLLECTIONS = ['tripStops', 'checklistItems'];

/** Deletes the stops and checklist items of a deleted trip, including those no device has seen. */
export async function deleteTripItems(database, { tripId, userId }) {
  const writer = database.bulkWriter();
  const deletions = [];
  for (const collectionName of TRIP_ITEM_COLLECTIONS) {
    const { docs } = await database
      .collection(collectionName)
      .where('userId', '==', userId)
      .where('tripId', '==', tripId)
      .select()
      .get();
    deletions.push(...docs.map((snapshot) => writer.delete(snapshot.ref)));
  }
  await Promise.all([writer.close(), ...deletions]);
}
