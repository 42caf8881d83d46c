import { getTargetPath } from '@embellie/domain/community/moderation';
import { MAX_APPEAL_LENGTH } from '@embellie/domain/community/submissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QUEUED_SERVER_TIMESTAMP } from '../../../store/writeQueueSlice.js';
import { Button } from '../../../ui/Button.js';
import { Sheet } from '../../../ui/Sheet.js';
import { Text } from '../../../ui/Text.js';
import { TextField } from '../../../ui/TextField.js';
import { colors } from '../../../ui/theme.js';
import { useMemberAction } from '../../hooks/useContributorAction.js';
import { useSendWriteMutation } from '../../services/contributionsApi.js';
import { RequestErrorBanner } from '../RequestErrorBanner.js';

/** Asks a moderator to review a submission that the AI check has rejected. */
export function AppealButton({ submission }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [note, setNote] = useState('');
  const [sendWrite, { error, isLoading }] = useSendWriteMutation();
  const openSheet = useMemberAction(() => setIsOpen(true));

  async function sendAppeal() {
    const data = { appealNote: note.trim(), appealedAt: QUEUED_SERVER_TIMESTAMP };
    const path = getTargetPath('submission', submission.id);
    if (!(await sendWrite({ type: 'update', path, data })).error) setIsOpen(false);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="scale-balance"
        label={t('contributions.appeal.action')}
        onPress={() => openSheet()}
        style={{ backgroundColor: colors.track }}
      />
      <Sheet
        isOpen={isOpen}
        title={t('contributions.appeal.action')}
        onClose={() => setIsOpen(false)}
      >
        <Text color={colors.muted}>{t('contributions.appeal.message')}</Text>
        <TextField
          label={t('contributions.appeal.note')}
          maxLength={MAX_APPEAL_LENGTH}
          defaultValue={note}
          onChangeText={setNote}
          multiline
        />
        <RequestErrorBanner error={error} />
        <Button label={t('community.send')} isLoading={isLoading} onPress={sendAppeal} />
      </Sheet>
    </>
  );
}
