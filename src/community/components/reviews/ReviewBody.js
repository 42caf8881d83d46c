import { Text } from '../../../ui/Text.js';
import { colors } from '../../../ui/theme.js';
import { Stars } from './Stars.js';

export function ReviewBody({ review }) {
  return (
    <>
      <Stars rating={review.rating} />
      {Boolean(review.text) && <Text color={colors.cloud}>{review.text}</Text>}
    </>
  );
}
