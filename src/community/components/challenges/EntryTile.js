import { buildVote } from '@embellie/domain/community/votes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../../i18n/useFormatters.js';
import { selectUid } from '../../../store/sessionSlice.js';
import { Badge } from '../../../ui/Badge.js';
import { Icon } from '../../../ui/Icon.js';
import { Text } from '../../../ui/Text.js';
import { colors, radii, spacing } from '../../../ui/theme.js';
import { useToast } from '../../../ui/ToastProvider.js';
import { Touchable } from '../../../ui/Touchable.js';
import { useItemText } from '../../hooks/useItemText.js';
import { useVote } from '../../hooks/useVote.js';
import { cardStyles } from '../cardStyles.js';
import { PhotoButton } from '../photos/PhotoButton.js';

function buildLikeToggle(voter, target, isLiked) {
  const { path, data } = buildVote({ ...voter, targetType: 'entry', target, value: 'like' });
  return isLiked ? { type: 'delete', path } : { path, data };
}

/** The entry at `index` of `entries`, with its author and its like button. */
export function EntryTile({ entries, index, isLiked }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const uid = useSelector(selectUid);
  const showToast = useToast();
  const { castVote, isVoting } = useVote(buildLikeToggle);
  const entry = entries[index];
  const author = useItemText().formatAuthor(entry);

  function toggleLike() {
    if (uid && entry.userId === uid) showToast({ message: t('challenges.ownEntry') });
    else castVote(entry, isLiked);
  }

  return (
    <View style={styles.tile}>
      <PhotoButton photos={entries} index={index} style={cardStyles.photo} />
      <View style={styles.caption}>
        <Badge tone="overlay" label={author} style={styles.author} />
        <Touchable
          accessibilityLabel={t('challenges.like', { author, count: entry.likeCount })}
          aria-selected={isLiked}
          isDisabled={isVoting}
          hitSlop={spacing.sm}
          onPress={toggleLike}
          style={[styles.like, isLiked && styles.liked]}
        >
          <Icon name={isLiked ? 'heart' : 'heart-outline'} size={16} />
          <Text variant="label">{formatNumber(entry.likeCount)}</Text>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: '48.3%' },
  caption: {
    position: 'absolute',
    right: spacing.sm - 2,
    bottom: spacing.sm - 2,
    left: spacing.sm - 2,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  author: { flexShrink: 1, pointerEvents: 'none' },
  like: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 30,
    paddingHorizontal: spacing.sm + 2,
    borderRadius: radii.round,
    backgroundColor: colors.overlay,
  },
  liked: { backgroundColor: colors.primary },
});
