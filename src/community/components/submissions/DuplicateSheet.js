import { useTranslation } from 'react-i18next';
import { PlaceRow } from '../../../places/components/PlaceRow.js';
import { useOpenPlace } from '../../../places/hooks/useOpenPlace.js';
import { Button } from '../../../ui/Button.js';
import { Sheet } from '../../../ui/Sheet.js';
import { Text } from '../../../ui/Text.js';
import { colors } from '../../../ui/theme.js';

/** Shows the published `place` that a submission duplicates. */
export function DuplicateSheet({ place, onClose }) {
  const { t } = useTranslation();
  const openPlace = useOpenPlace();

  function showPlace() {
    onClose();
    openPlace(place);
  }

  return (
    <Sheet isOpen={Boolean(place)} title={t('submissions.duplicate.title')} onClose={onClose}>
      <Text color={colors.muted}>{t('submissions.duplicate.message')}</Text>
      <PlaceRow place={place} onPress={showPlace} />
      <Button label={t('submissions.duplicate.open')} onPress={showPlace} />
    </Sheet>
  );
}
