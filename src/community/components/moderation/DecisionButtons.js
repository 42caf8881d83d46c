import { MAX_NOTE_LENGTH } from '@embellie/domain/community/moderation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button.js';
import { ConfirmDialog } from '../../../ui/ConfirmDialog.js';
import { layout } from '../../../ui/layout.js';
import { TextField } from '../../../ui/TextField.js';
import { spacing } from '../../../ui/theme.js';
import { useModerateContentMutation } from '../../services/contributionsApi.js';
import { RequestErrorBanner } from '../RequestErrorBanner.js';

/** Publish, Reject and Ban for a queue `entry`. A decision applies to the `revision` shown. */
export function DecisionButtons({ entry, revision }) {
  const { t } = useTranslation();
  const [action, setAction] = useState(null);
  const [note, setNote] = useState('');
  const [moderateContent, { error, isLoading }] = useModerateContentMutation();
  const { targetType, targetId, authorId, cause } = entry;

  async function sendDecision(decision) {
    await moderateContent({ targetType, targetId, ...decision, ...(revision && { revision }) });
    setAction(null);
  }

  return (
    <>
      <RequestErrorBanner error={error} />
      <View style={[layout.row, styles.row]}>
        {Boolean(authorId) && (
          <Button
            variant="dangerText"
            label={t('moderation.ban.action')}
            isDisabled={isLoading}
            onPress={() => setAction('ban')}
          />
        )}
        <Button
          variant="danger"
          label={t('moderation.reject.action')}
          isDisabled={isLoading}
          onPress={() => setAction('reject')}
          style={layout.grow}
        />
        <Button
          label={cause === 'reported' ? t('moderation.keep') : t('moderation.publish')}
          isLoading={isLoading && !action}
          onPress={() => sendDecision({ action: 'publish' })}
          style={layout.grow}
        />
      </View>
      {action && (
        <ConfirmDialog
          isOpen
          isDestructive
          title={t(`moderation.${action}.title`)}
          message={t(`moderation.${action}.message`)}
          confirmLabel={t('moderation.confirm')}
          isLoading={isLoading}
          onConfirm={() => sendDecision({ action, note: note.trim() })}
          onCancel={() => setAction(null)}
        >
          <TextField
            label={t('moderation.note')}
            hint={targetType === 'submission' && t('moderation.noteHint')}
            maxLength={MAX_NOTE_LENGTH}
            defaultValue={note}
            onChangeText={setNote}
          />
        </ConfirmDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', gap: spacing.sm },
});
