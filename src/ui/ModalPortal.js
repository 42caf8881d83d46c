import { useContext, useLayoutEffect } from 'react';
import { Portal } from 'react-native-paper';
import { ModalCountContext } from './ModalHost.js';

/** Renders `children` above the navigator, which screen readers cannot reach meanwhile. */
export function ModalPortal({ children }) {
  const setModalCount = useContext(ModalCountContext);

  useLayoutEffect(() => {
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [setModalCount]);

  return <Portal>{children}</Portal>;
}
