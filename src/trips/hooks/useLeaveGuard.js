import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Asks before a form with `hasChanges` closes. Returns the props of `DiscardDialog`, and
 * `leaveWith(navigate)` to close without the question once the form is saved.
 */
export function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isSavedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    leaveWith(navigate) {
      isSavedRef.current = true;
      navigate();
    },
    dialogProps: {
      isOpen: blockedAction !== null,
      onConfirm: () => navigation.dispatch(blockedAction),
      onCancel: () => setBlockedAction(null),
    },
  };
}
