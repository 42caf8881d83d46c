import { useTranslation } from 'react-i18next';
import { PlaceRow } from '../../../places/components/PlaceRow.js';
import { Button } from '../../../ui/Button.js';
import { ListGroup } from '../../../ui/ListGroup.js';
import { ListRow } from '../../../ui/ListRow.js';
import { Sheet } from '../../../ui/Sheet.js';
import { Text } from '../../../ui/Text.js';
import { colors } from '../../../ui/theme.js';

/**
 * Asks what to do with a draft whose earlier version is published. `prompt` is a `usePrompt()`
 * whose question is `{ submission, newPhotoCount }`, and whose answer is 'keepPublished',
 * 'submitAnother' or null.
 */
export function PublishedVersionSheet({ prompt: { question, answerQuestion } }) {
  const { t } = useTranslation();
  if (!question) return null;
  const { placeId: id, name, category, photoIds } = question.submission;
  const count = question.newPhotoCount;
  const closeSheet = () => answerQuestion(null);

  return (
    <Sheet isOpen title={t('submissions.published.title')} onClose={closeSheet}>
      <Text color={colors.muted}>{t('submissions.published.message')}</Text>
      <PlaceRow place={{ id, name, category, thumbnailId: photoIds[0] }} coverSize={56} />
      <ListGroup>
        <ListRow
          icon="check-circle-outline"
          title={t('submissions.published.keep')}
          subtitle={
            count > 0
              ? t('submissions.published.keepWithPhotos', { count })
              : t('submissions.published.keepWithoutPhotos')
          }
          onPress={() => answerQuestion('keepPublished')}
        />
        <ListRow
          icon="map-marker-plus-outline"
          title={t('submissions.published.another')}
          subtitle={t('submissions.published.anotherDetail')}
          onPress={() => answerQuestion('submitAnother')}
        />
      </ListGroup>
      <Button variant="text" label={t('submissions.published.back')} onPress={closeSheet} />
    </Sheet>
  );
}
