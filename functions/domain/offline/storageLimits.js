export const MAX_OFFLINE_BYTES = 2_000_000_000;
/** The space that a download leaves free for the rest of the device. */
export const RESERVED_DEVICE_BYTES = 100_000_000;

export const STORAGE_LIMITS = { total: 'total', device: 'device' };

/**
 * Returns the member of STORAGE_LIMITS that saving `addedBytes` would exceed, or null.
 *
 * @param usedBytes the size of all offline files.
 * @param freeBytes the free space on the device.
 */
export function findExceededStorageLimit({ addedBytes, usedBytes, freeBytes }) {
  if (usedBytes + addedBytes > MAX_OFFLINE_BYTES) return STORAGE_LIMITS.total;
  if (addedBytes > freeBytes - RESERVED_DEVICE_BYTES) return STORAGE_LIMITS.device;
  return null;
}
