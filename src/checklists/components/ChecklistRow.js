import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { CheckboxRow } from '../../ui/CheckboxRow.js';
import { IconButton } from '../../ui/IconButton.js';
import { layout } from '../../ui/layout.js';
import { Text } from '../../ui/Text.js';
import { colors, spacing } from '../../ui/theme.js';
import { useToast } from '../../ui/ToastProvider.js';
import { editItem } from '../store/checklistActions.js';
import { ItemReason } from './ItemReason.js';

export const ChecklistRow = memo(function ChecklistRow({
  checklistId,
  itemId,
  source,
  customLabel,
  reason,
  isChecked,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const label = customLabel ?? t(`checklists.items.${itemId}`);

  const saveChanges = (changes) =>
    dispatch(editItem(checklistId, { itemId, source, label: customLabel }, changes));

  function deleteItem() {
    saveChanges({ isDeleted: true });
    showToast({
      message: t('checklists.deleted', { label }),
      actionLabel: t('common.undo'),
      onAction: () => saveChanges({ isDeleted: false }),
    });
  }

  return (
    <View style={styles.row}>
      <CheckboxRow
        label={label}
        isChecked={isChecked}
        onChange={(checked) => saveChanges({ checked })}
        style={[layout.fill, styles.checkbox]}
      >
        <Text variant="bodyStrong" style={isChecked && styles.checkedLabel}>
          {label}
        </Text>
        {reason && <ItemReason reason={reason} />}
      </CheckboxRow>
      <IconButton
        icon="close"
        color={colors.muted}
        accessibilityLabel={t('checklists.delete', { label })}
        onPress={deleteItem}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  checkbox: { paddingLeft: spacing.card, paddingVertical: spacing.sm },
  checkedLabel: { color: colors.muted, textDecorationLine: 'line-through' },
});
