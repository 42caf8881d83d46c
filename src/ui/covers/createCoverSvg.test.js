import { CATEGORIES } from '@embellie/domain/categories';

import { createCoverSvg } from './createCoverSvg.js';

test.each(CATEGORIES)('maps every colour of the %s cover to the palette', (category) => {
  expect(createCoverSvg({ category, palette: 'dusk', gradientId: 'g' })).not.toContain('undefined');
});

test('varies a category into 42 covers by seed', () => {
  const covers = Array.from({ length: 500 }, (_, index) =>
    createCoverSvg({ category: 'lake', seed: `place-${index}`, gradientId: 'g' }),
  );

  expect(new Set(covers).size).toBe(42);
});
