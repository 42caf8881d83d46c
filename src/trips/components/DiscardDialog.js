import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../ui/ConfirmDialog.js';

export function DiscardDialog(props) {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      isDestructive
      title={t('trips.discard.title')}
      message={t('trips.discard.message')}
      confirmLabel={t('trips.discard.confirm')}
      cancelLabel={t('trips.discard.cancel')}
      {...props}
    />
  );
}
