import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../store/useIsOnline.js';
import { useSaveUserDocumentMutation } from '../services/userDocumentApi.js';
import { useAccount } from './useAccount.js';

/** Creates the account's `users` document and keeps its name and language current. */
export function useUserDocumentSync() {
  const { uid, displayName } = useAccount() ?? {};
  const { language } = useTranslation().i18n;
  const isOnline = useIsOnline();
  const [saveUserDocument] = useSaveUserDocumentMutation();

  useEffect(() => {
    if (uid && isOnline) saveUserDocument({ uid, displayName, language });
  }, [uid, displayName, language, isOnline, saveUserDocument]);
}
