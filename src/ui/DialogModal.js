import { createContext, useRef } from 'react';
import { Modal } from 'react-native';

/** A ref to the `onClose` of the dialog in the nearest `DialogModal`, or `null` outside one. */
export const CloseHandlerContext = createContext(null);

/**
 * The native modal of a `Dialog`. Wrap dialogs that replace each other in one, because iOS can
 * refuse to present a modal while it dismisses another.
 */
export default function DialogModal({ children }) {
  const closeHandlerRef = useRef(null);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => closeHandlerRef.current()}
    >
      <CloseHandlerContext value={closeHandlerRef}>{children}</CloseHandlerContext>
    </Modal>
  );
}
