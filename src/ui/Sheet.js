import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import { ModalPortal } from './ModalPortal.js';
import { SheetPanel } from './SheetPanel.js';

/**
 * A modal bottom sheet, sized to its content. It renders in a portal above the navigator, so its
 * children receive navigation and form state as props, not through context.
 */
export function Sheet({ isOpen, onClose, ...props }) {
  const navigation = useContext(NavigationContext);

  // An open sheet would cover the screen that a link or a reminder opens.
  useEffect(() => {
    if (isOpen) return navigation?.addListener('blur', () => onClose());
  }, [isOpen, navigation, onClose]);

  if (!isOpen) return null;

  return (
    <ModalPortal>
      <SheetPanel onClose={onClose} {...props} />
    </ModalPortal>
  );
}
