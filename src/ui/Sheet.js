import { Portal } from 'react-native-paper';

import { SheetPanel } from './SheetPanel.js';

/**
 * A modal bottom sheet, sized to its content. It renders in a portal above the navigator, so its
 * children receive navigation and form state as props, not through context.
 */
export function Sheet({ isOpen, ...props }) {
  if (!isOpen) return null;

  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}
