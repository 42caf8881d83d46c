import { createContext, useState } from 'react';
import { View } from 'react-native';
import { layout } from './layout.js';

/** Holds the setter of the number of open modals. */
export const ModalCountContext = createContext(null);

/** Hides `children` from screen readers while a ModalPortal is open. Android ignores `aria-modal`. */
export function ModalHost({ children }) {
  const [modalCount, setModalCount] = useState(0);
  const isCovered = modalCount > 0;

  return (
    <ModalCountContext value={setModalCount}>
      <View
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        collapsable={false}
        style={layout.fill}
      >
        {children}
      </View>
    </ModalCountContext>
  );
}
