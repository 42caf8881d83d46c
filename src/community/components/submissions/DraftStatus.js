import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ConfirmDialog } from '../../../ui/ConfirmDialog.js';
import { IconButton } from '../../../ui/IconButton.js';
import { colors } from '../../../ui/theme.js';
import { draftChanged, draftCleared, hasDraftContent } from '../../store/submissionDraftSlice.js';

/** Saves the form's values as the draft whenever they change, and offers to discard it. */
export function DraftStatus({ onDiscard }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { values, isSubmitting } = useFormikContext();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasContent = hasDraftContent(values);

  useEffect(() => {
    dispatch(hasContent ? draftChanged(values) : draftCleared());
  }, [hasContent, values, dispatch]);

  function discardDraft() {
    setIsConfirming(false);
    onDiscard();
  }

  if (!hasContent) return null;
  return (
    <>
      <IconButton
        icon="delete-outline"
        color={colors.muted}
        accessibilityLabel={t('submissions.discard.title')}
        isDisabled={isSubmitting}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isOpen={isConfirming}
        title={t('submissions.discard.title')}
        message={t('submissions.discard.message')}
        confirmLabel={t('common.delete')}
        onConfirm={discardDraft}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
