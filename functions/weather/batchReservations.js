/**
 * Wraps `reserveCalls(cost)` so that the reservations made while one is in progress share the next.
 * Each reservation writes the same counters, so concurrent ones would wait on each other's locks.
 */
export function batchReservations(reserveCalls) {
  let latestReservation;
  let openBatch = null;

  async function reserveBatch(batch) {
    await Promise.allSettled([latestReservation]);
    openBatch = null;
    return reserveCalls(batch.cost);
  }

  return (cost) => {
    if (!openBatch) {
      openBatch = { cost: 0 };
      latestReservation = reserveBatch(openBatch);
    }
    openBatch.cost += cost;
    return latestReservation;
  };
}
