import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ConfirmDialog } from '../../ui/ConfirmDialog.js';
import { IconButton } from '../../ui/IconButton.js';
import { colors } from '../../ui/theme.js';
import { restartDownload } from '../store/areaActions.js';
import { areaRemoved } from '../store/areasSlice.js';

/** Updates or deletes the saved `areas` together. */
export function SavedAreaButtons({ areas }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [{ name }] = areas;

  return (
    <>
      <IconButton
        icon="refresh"
        color={colors.muted}
        accessibilityLabel={t('offline.actions.update', { name })}
        onPress={() => areas.forEach((area) => dispatch(restartDownload(area)))}
      />
      <IconButton
        icon="trash-can-outline"
        color={colors.muted}
        accessibilityLabel={t('offline.actions.delete', { name })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isOpen={isConfirming}
        title={t('offline.deletion.title')}
        message={t('offline.deletion.message', { name })}
        confirmLabel={t('common.delete')}
        onConfirm={() => areas.forEach(({ id }) => dispatch(areaRemoved(id)))}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
