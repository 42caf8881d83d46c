/** An in-memory implementation of the AsyncStorage methods that the app calls. */
export function createMemoryStorage() {
  const valueByKey = new Map();
  const readValue = (key) => valueByKey.get(key) ?? null;
  return {
    getAllKeys: async () => [...valueByKey.keys()],
    getItem: async (key) => readValue(key),
    setItem: async (key, value) => void valueByKey.set(key, value),
    removeItem: async (key) => void valueByKey.delete(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => valueByKey.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => valueByKey.delete(key)),
  };
}
