import { setImmediate } from 'node:timers/promises';
import { batchReservations } from './batchReservations.js';

describe('batchReservations', () => {
  it('sums the costs that arrive while a reservation is in progress', async () => {
    let finishFirstReservation;
    const reserveCalls = jest.fn().mockReturnValueOnce(
      new Promise((resolve) => {
        finishFirstReservation = resolve;
      }),
    );
    const reserveInBatch = batchReservations(reserveCalls);
    const reservations = [];
    for (const cost of [1, 2, 3]) {
      reservations.push(reserveInBatch(cost));
      await setImmediate();
    }

    finishFirstReservation();
    await Promise.all(reservations);

    expect(reserveCalls.mock.calls).toEqual([[1], [5]]);
  });

  it('rejects every reservation of a refused batch', async () => {
    const reserveInBatch = batchReservations(jest.fn().mockRejectedValue(new Error('exhausted')));

    const results = await Promise.allSettled([reserveInBatch(1), reserveInBatch(1)]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  });

  it('reserves again after a refused batch', async () => {
    const reserveCalls = jest.fn().mockRejectedValueOnce(new Error('unavailable'));
    const reserveInBatch = batchReservations(reserveCalls);
    await Promise.allSettled([reserveInBatch(1)]);

    await expect(reserveInBatch(1)).resolves.toBeUndefined();
  });
});
