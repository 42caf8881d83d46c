const IPV6_PREFIX_GROUP_COUNT = 3;

/** Reduces an IPv6 address to its /48 prefix, since one subscriber can hold all of it. */
function toSubscriberAddress(address) {
  if (address.includes('.')) return address;
  const leadingGroups = address.split('::')[0].split(':');
  return [...leadingGroups, '0', '0'].slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}

/** Returns the `{ uid, address }` that a callable request's upstream calls are charged to. */
export function getCaller({ auth, rawRequest }) {
  // Google's front end appends the peer address; the client can forge the entries before it.
  const peerAddress = rawRequest.headers['x-forwarded-for']?.split(',').at(-1).trim();
  return { uid: auth?.uid, address: toSubscriberAddress(peerAddress ?? 'unknown') };
}
