import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ConfirmDialog } from '../../../ui/ConfirmDialog.js';
import { IconButton } from '../../../ui/IconButton.js';
import { OptionSheet } from '../../../ui/OptionSheet.js';
import { colors } from '../../../ui/theme.js';
import { deleteContribution } from '../../store/contributionActions.js';
import { cardStyles } from '../cardStyles.js';

/**
 * Deletes an own `item` after a question, and edits it if there is an `onEdit`. `onDelete` replaces
 * the deletion on the server.
 */
export function OwnItemMenu({ targetType, item, onEdit, onDelete }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [openPanel, setOpenPanel] = useState(null);
  const closePanel = () => setOpenPanel(null);

  const options = [
    onEdit && { value: 'edit', icon: 'pencil-outline', label: t('contributions.edit') },
    { value: 'delete', icon: 'delete-outline', label: t('common.delete'), isDestructive: true },
  ].filter(Boolean);

  function deleteItem() {
    closePanel();
    if (onDelete) onDelete();
    else dispatch(deleteContribution(targetType, item.id));
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        color={colors.muted}
        accessibilityLabel={t('contributions.menu')}
        onPress={() => setOpenPanel('menu')}
        style={cardStyles.menu}
      />
      <OptionSheet
        isOpen={openPanel === 'menu'}
        title={t(`community.targets.${targetType}`)}
        options={options}
        onSelect={(action) => (action === 'edit' ? onEdit() : setOpenPanel('deletion'))}
        onClose={closePanel}
      />
      <ConfirmDialog
        isDestructive
        isOpen={openPanel === 'deletion'}
        title={t('contributions.deleteTitle')}
        message={t('contributions.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteItem}
        onCancel={closePanel}
      />
    </>
  );
}
