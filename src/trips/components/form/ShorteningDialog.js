import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxRow } from '../../../ui/CheckboxRow.js';
import { ConfirmDialog } from '../../../ui/ConfirmDialog.js';

/** Asks what becomes of the stops on removed days. `onConfirm` receives `{ shouldKeepStops }`. */
export function ShorteningDialog({ stopCount, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const [shouldKeepStops, setShouldKeepStops] = useState(true);

  return (
    <ConfirmDialog
      isOpen
      isDestructive={!shouldKeepStops}
      title={t('trips.edit.shortenTitle')}
      message={t('trips.edit.shortenMessage', { count: stopCount })}
      confirmLabel={
        shouldKeepStops ? t('trips.edit.shorten') : t('trips.edit.drop', { count: stopCount })
      }
      onConfirm={() => onConfirm({ shouldKeepStops })}
      onCancel={onCancel}
    >
      <CheckboxRow
        label={t('trips.edit.keepStops', { count: stopCount })}
        isChecked={shouldKeepStops}
        onChange={setShouldKeepStops}
      />
    </ConfirmDialog>
  );
}
