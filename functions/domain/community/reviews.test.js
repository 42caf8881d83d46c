import { computePopularityBonus, reviewSchema } from './reviews.js';

test('a review needs a rating', () => {
  expect(() => reviewSchema.validateSync({ rating: 0, text: 'Nice' })).toThrow('ratingRequired');
});

test('a review needs no text', () => {
  expect(reviewSchema.validateSync({ rating: 4 })).toEqual({ rating: 4, text: '' });
});

describe('computePopularityBonus', () => {
  test('counts an author once', () => {
    expect(computePopularityBonus(['a', 'a', 'a', 'b'])).toBe(2);
  });

  test('ignores deleted accounts and imported photos', () => {
    expect(computePopularityBonus([null, null, 'a'])).toBe(1);
  });

  test('stops at 20', () => {
    expect(computePopularityBonus(Array.from({ length: 50 }, (_, index) => `u${index}`))).toBe(20);
  });
});
