import { getDatabase } from '../../functions/shared/firestore.js';

export async function findDemoPlace(name) {
  const { docs } = await getDatabase().collection('places').where('name', '==', name).get();
  return { id: docs[0].id, ...docs[0].data() };
}
