import { buildVote } from '@embellie/domain/community/votes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../ui/Button.js';
import { Card } from '../../../ui/Card.js';
import { IconText } from '../../../ui/IconText.js';
import { layout } from '../../../ui/layout.js';
import { colors } from '../../../ui/theme.js';
import { useItemText } from '../../hooks/useItemText.js';
import { usePlaceName } from '../../hooks/usePlaceName.js';
import { useVote } from '../../hooks/useVote.js';
import { cardStyles } from '../cardStyles.js';
import { ContentMenu } from '../ContentMenu.js';
import { ItemHeading } from '../ItemHeading.js';
import { PhotoButton } from '../photos/PhotoButton.js';
import { ReviewBody } from './ReviewBody.js';

const buildVerdict = (voter, target, value) =>
  buildVote({ ...voter, targetType: target.targetType, target, value });

/** A pending photo or review, with Reject and Approve. */
export function VoteCard({ item }) {
  const { t } = useTranslation();
  const { formatAuthor, formatCreation } = useItemText();
  const placeName = usePlaceName(item.placeId);
  const { castVote, isVoting } = useVote(buildVerdict);
  const buttonProps = { isDisabled: isVoting, style: layout.grow };

  return (
    <Card style={cardStyles.card}>
      <ItemHeading title={placeName} detail={[formatAuthor(item), formatCreation(item)]}>
        <ContentMenu targetType={item.targetType} item={item} style={cardStyles.menu} />
      </ItemHeading>
      {item.targetType === 'photo' ? (
        <PhotoButton photos={[item]} style={cardStyles.photo} />
      ) : (
        <ReviewBody review={item} />
      )}
      {Boolean(item.challengeId) && (
        <IconText icon="trophy-outline" iconColor={colors.sun}>
          {t('challenges.entry')}
        </IconText>
      )}
      <View style={layout.row}>
        <Button
          {...buttonProps}
          variant="danger"
          icon="close"
          label={t('votes.reject')}
          onPress={() => castVote(item, 'reject')}
        />
        <Button
          {...buttonProps}
          icon="check"
          label={t('votes.approve')}
          onPress={() => castVote(item, 'approve')}
        />
      </View>
    </Card>
  );
}
