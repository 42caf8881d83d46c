import { randomInt } from 'node:crypto';
import { createUpstreamBudget } from '../../functions/weather/upstreamBudget.js';
import { getDatabase } from '../support/backend.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const CARRIER = '192.0.2.1';
const EXHAUSTED = { code: 'resource-exhausted' };

/** Returns a budget of 100 calls, on a future day whose counters no other test uses. */
function setUpBudget() {
  const clock = { time: randomInt(100_000, 2_000_000) * DAY_MS };
  const now = () => clock.time;
  return { clock, ...createUpstreamBudget({ database: getDatabase(), now, dailyLimit: 100 }) };
}

describe('the upstream budget', () => {
  it('limits one account to a tenth', async () => {
    const { reserveCalls } = setUpBudget();
    await reserveCalls({ uid: 'a', address: CARRIER }, 10);

    await expect(reserveCalls({ uid: 'a', address: '192.0.2.2' }, 1)).rejects.toMatchObject(
      EXHAUSTED,
    );
  });

  it('serves other users behind the address of an exhausted account', async () => {
    const { reserveCalls } = setUpBudget();
    await reserveCalls({ uid: 'a', address: CARRIER }, 10);

    await expect(reserveCalls({ uid: 'b', address: CARRIER }, 10)).resolves.toBeUndefined();
    await expect(reserveCalls({ address: CARRIER }, 10)).resolves.toBeUndefined();
  });

  it('serves accounts behind an address whose signed-out share is exhausted', async () => {
    const { reserveCalls } = setUpBudget();
    await reserveCalls({ address: CARRIER }, 40);

    await expect(reserveCalls({ address: CARRIER }, 1)).rejects.toMatchObject(EXHAUSTED);
    await expect(reserveCalls({ uid: 'a', address: CARRIER }, 10)).resolves.toBeUndefined();
  });

  it('keeps a part for others when one address creates many accounts', async () => {
    const { reserveCalls } = setUpBudget();
    for (const uid of 'abcdef') await reserveCalls({ uid, address: CARRIER }, 10);

    await expect(reserveCalls({ uid: 'g', address: CARRIER }, 1)).rejects.toMatchObject(EXHAUSTED);
    await expect(reserveCalls({ address: '192.0.2.2' }, 40)).resolves.toBeUndefined();
  });

  it('stays within the daily limit under concurrent requests', async () => {
    const { reserveCalls } = setUpBudget();
    await reserveCalls({ address: '192.0.2.1' }, 40);
    await reserveCalls({ address: '192.0.2.2' }, 40);

    const results = await Promise.allSettled(
      [3, 4, 5, 6, 7].map((host) => reserveCalls({ address: `192.0.2.${host}` }, 10)),
    );

    expect(results.filter(({ status }) => status === 'fulfilled').length).toBeLessThanOrEqual(2);
  });

  it('does not charge a refused request', async () => {
    const { reserveCalls } = setUpBudget();
    await Promise.allSettled([reserveCalls({ address: CARRIER }, 41)]);

    await expect(reserveCalls({ address: CARRIER }, 40)).resolves.toBeUndefined();
  });

  it('starts again on the next day', async () => {
    const { reserveCalls, clock } = setUpBudget();
    await reserveCalls({ address: CARRIER }, 40);
    clock.time += DAY_MS;

    await expect(reserveCalls({ address: CARRIER }, 40)).resolves.toBeUndefined();
  });
});
