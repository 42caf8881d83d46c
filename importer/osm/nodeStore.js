import { findFloorIndex } from '@embellie/domain/sortedSearch';

const NODES_PER_PAGE = 256;
// Per node: a float64 id, two int32 coordinates and one byte of flags.
const PAGE_BYTES = NODES_PER_PAGE * 17;
const DEFAULT_CACHED_PAGE_COUNT = 8192;
const UNITS_PER_DEGREE = 1e7;

const TAGGED_FLAG = 1;
const NETWORK_FLAG = 2;
const JUNCTION_FLAG = 4;

function createPage() {
  const buffer = new ArrayBuffer(PAGE_BYTES);
  return {
    index: -1,
    isDirty: false,
    bytes: new Uint8Array(buffer),
    ids: new Float64Array(buffer, 0, NODES_PER_PAGE),
    lats: new Int32Array(buffer, NODES_PER_PAGE * 8, NODES_PER_PAGE),
    lons: new Int32Array(buffer, NODES_PER_PAGE * 12, NODES_PER_PAGE),
    flags: new Uint8Array(buffer, NODES_PER_PAGE * 16, NODES_PER_PAGE),
  };
}

/**
 * Stores node positions in fixed-size pages of `file`, behind a direct-mapped write-back cache.
 * Memory holds only that cache and the first id of each page. Add nodes in ascending id order.
 */
export function createNodeStore(file, cachedPageCount = DEFAULT_CACHED_PAGE_COUNT) {
  const firstIds = [];
  const cache = new Array(cachedPageCount).fill(null);
  let nodeCount = 0;
  let recentPage = null;

  function claimCacheSlot(pageIndex) {
    const page = (cache[pageIndex % cachedPageCount] ??= createPage());
    if (page.isDirty) file.write(page.bytes, page.index * PAGE_BYTES);
    page.index = pageIndex;
    page.isDirty = false;
    return page;
  }

  function getPage(pageIndex) {
    const cachedPage = cache[pageIndex % cachedPageCount];
    if (cachedPage?.index === pageIndex) return cachedPage;
    const page = claimCacheSlot(pageIndex);
    file.read(page.bytes, pageIndex * PAGE_BYTES);
    return page;
  }

  /** Makes the node's page `recentPage` and returns the node's index in it, or -1. */
  function seekNode(id) {
    const isOnRecentPage =
      recentPage && id >= recentPage.ids[0] && id < firstIds[recentPage.index + 1];
    if (!isOnRecentPage) {
      const pageIndex = findFloorIndex(firstIds, id);
      if (pageIndex < 0) return -1;
      recentPage = getPage(pageIndex);
    }
    const index = findFloorIndex(recentPage.ids, id);
    return recentPage.ids[index] === id ? index : -1;
  }

  return {
    addNode({ id, lat, lon, tags }) {
      const index = nodeCount % NODES_PER_PAGE;
      if (index === 0) {
        claimCacheSlot(firstIds.length).ids.fill(Infinity);
        firstIds.push(id);
      }
      const page = getPage(firstIds.length - 1);
      page.ids[index] = id;
      page.lats[index] = Math.round(lat * UNITS_PER_DEGREE);
      page.lons[index] = Math.round(lon * UNITS_PER_DEGREE);
      page.flags[index] = tags ? TAGGED_FLAG : 0;
      page.isDirty = true;
      nodeCount += 1;
    },

    /** Counts one use of the node by a network way. The second use makes it a junction. */
    addNetworkUse(id) {
      const index = seekNode(id);
      if (index < 0) return;
      const { flags } = recentPage;
      flags[index] |= flags[index] & NETWORK_FLAG ? JUNCTION_FLAG : NETWORK_FLAG;
      recentPage.isDirty = true;
    },

    /** Returns `{ lat, lon, isTagged, isJunction }`, or undefined for an unknown `id`. */
    getNode(id) {
      const index = seekNode(id);
      if (index < 0) return undefined;
      return {
        lat: recentPage.lats[index] / UNITS_PER_DEGREE,
        lon: recentPage.lons[index] / UNITS_PER_DEGREE,
        isTagged: (recentPage.flags[index] & TAGGED_FLAG) !== 0,
        isJunction: (recentPage.flags[index] & JUNCTION_FLAG) !== 0,
      };
    },
  };
}
