import { View } from 'react-native';
import { Card } from '../../../ui/Card.js';
import { Text } from '../../../ui/Text.js';
import { colors } from '../../../ui/theme.js';
import { useItemText } from '../../hooks/useItemText.js';
import { cardStyles } from '../cardStyles.js';
import { ContentMenu } from '../ContentMenu.js';
import { ItemHeading } from '../ItemHeading.js';
import { ReviewBody } from './ReviewBody.js';

export function ReviewCard({ review }) {
  const { formatAuthor, formatCreation } = useItemText();
  const author = formatAuthor(review);
  const [initial] = author;

  return (
    <Card style={cardStyles.card}>
      <ItemHeading
        leading={
          <View aria-hidden style={[cardStyles.disc, { backgroundColor: colors.primaryMuted }]}>
            <Text variant="card" allowFontScaling={false}>
              {initial.toUpperCase()}
            </Text>
          </View>
        }
        title={author}
        detail={[formatCreation(review)]}
      >
        <ContentMenu targetType="review" item={review} style={cardStyles.menu} />
      </ItemHeading>
      <ReviewBody review={review} />
    </Card>
  );
}
