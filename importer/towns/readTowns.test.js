import { readTowns } from './readTowns.js';

test('reads the towns of countries that are added to the covered ones', async () => {
  expect(await readTowns(['LI', 'AD'])).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ name: 'Vaduz', country: 'LI' }),
      expect.objectContaining({ name: 'Andorra la Vella', country: 'AD' }),
    ]),
  );
});
