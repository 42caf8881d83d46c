import { MAX_ITEM_LABEL_LENGTH } from '@embellie/domain/checklist';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../ui/Button.js';
import { Footer } from '../../ui/Footer.js';
import { InputBox } from '../../ui/InputBox.js';
import { layout } from '../../ui/layout.js';
import { useToast } from '../../ui/ToastProvider.js';
import { addCustomItem } from '../store/checklistActions.js';

export function AddItemFooter({ checklistId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [text, setText] = useState('');
  const label = text.trim();

  function addItem() {
    if (!label) return;
    dispatch(addCustomItem(checklistId, label));
    showToast({ message: t('checklists.added', { label }) });
    setText('');
  }

  return (
    <Footer>
      <InputBox
        accessibilityLabel={t('checklists.newItem')}
        placeholder={t('checklists.newItem')}
        value={text}
        maxLength={MAX_ITEM_LABEL_LENGTH}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={addItem}
        style={layout.fill}
      />
      <Button icon="plus" label={t('checklists.add')} isDisabled={!label} onPress={addItem} />
    </Footer>
  );
}
