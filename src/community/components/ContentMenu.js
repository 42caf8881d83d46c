import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useSignedInAction } from '../../account/hooks/useSignedInAction.js';
import { selectUid } from '../../store/sessionSlice.js';
import { IconButton } from '../../ui/IconButton.js';
import { OptionSheet } from '../../ui/OptionSheet.js';
import { colors } from '../../ui/theme.js';
import { useToast } from '../../ui/ToastProvider.js';
import { useMemberAction } from '../hooks/useContributorAction.js';
import { blockAuthor, unblockUser } from '../store/contributionActions.js';

/** Offers to report another user's `item` or to block its author. */
export function ContentMenu({ targetType, item, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const uid = useSelector(selectUid);
  const [isOpen, setIsOpen] = useState(false);

  const openReportForm = useMemberAction(() =>
    navigation.navigate('ReportContent', { targetType, targetId: item.id }),
  );
  const confirmBlock = useSignedInAction(() => {
    // The user can have signed in as the author.
    if (item.userId === uid) return;
    dispatch(blockAuthor(item));
    showToast({
      message: t('community.block.done'),
      actionLabel: t('common.undo'),
      onAction: () => dispatch(unblockUser(item.userId)),
    });
  });

  if (uid && item.userId === uid) return null;
  const options = [
    { value: 'report', icon: 'flag-outline', label: t('community.report.action') },
    item.userId && {
      value: 'block',
      icon: 'account-cancel-outline',
      label: t('community.block.action'),
      subtitle: t('community.block.effect'),
      isDestructive: true,
    },
  ].filter(Boolean);

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        color={colors.muted}
        accessibilityLabel={t('community.report.menu')}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t(`community.targets.${targetType}`)}
        options={options}
        onSelect={(action) => (action === 'report' ? openReportForm() : confirmBlock())}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
