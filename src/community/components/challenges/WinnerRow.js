import { getTargetPath } from '@embellie/domain/community/moderation';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters.js';
import { Card } from '../../../ui/Card.js';
import { CoverArt } from '../../../ui/CoverArt.js';
import { Icon } from '../../../ui/Icon.js';
import { colors, radii, spacing } from '../../../ui/theme.js';
import { useItemText } from '../../hooks/useItemText.js';
import { useUnblockedItems } from '../../hooks/useUnblockedItems.js';
import { useGetDocumentQuery } from '../../services/listsApi.js';
import { ItemHeading } from '../ItemHeading.js';
import { Photo } from '../photos/Photo.js';

/** A closed `challenge` with its winning photo, which can since have been removed. */
export function WinnerRow({ challenge }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, language } = useFormatters();
  const { formatAuthor } = useItemText();
  const { currentData } = useGetDocumentQuery(getTargetPath('photo', challenge.winnerPhotoId));
  const [photo] = useUnblockedItems(currentData ? [currentData] : []);
  const result =
    photo && t('challenges.winner', { author: formatAuthor(photo), count: photo.likeCount });

  return (
    <Card
      onPress={photo && (() => navigation.navigate('PhotoViewer', { photos: [photo], index: 0 }))}
      style={styles.card}
    >
      <ItemHeading
        leading={
          photo ? (
            <Photo photoId={photo.id} style={styles.cover} />
          ) : (
            <CoverArt category="other" seed={challenge.id} style={styles.cover} />
          )
        }
        title={challenge.theme[language]}
        detail={[formatDate(`${challenge.month}-01`, 'monthYear'), result]}
      >
        <Icon name="trophy" color={colors.sun} />
      </ItemHeading>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm - 1, paddingRight: spacing.card, borderRadius: radii.row },
  cover: { width: 64, height: 48, borderRadius: radii.badge },
});
