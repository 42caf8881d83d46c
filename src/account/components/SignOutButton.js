import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectUnsentEntryCount } from '../../store/writeQueueSlice.js';
import { Button } from '../../ui/Button.js';
import { ConfirmDialog } from '../../ui/ConfirmDialog.js';
import { closeSession } from '../services/session.js';

export function SignOutButton({ style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectUnsentEntryCount);
  const [isConfirming, setIsConfirming] = useState(false);

  const signOut = () => dispatch(closeSession());

  return (
    <>
      <Button
        variant="secondary"
        icon="logout"
        label={t('account.signOut')}
        onPress={unsentCount > 0 ? () => setIsConfirming(true) : signOut}
        style={style}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('account.unsent.title')}
        message={t('account.unsent.message')}
        confirmLabel={t('account.unsent.confirm')}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
