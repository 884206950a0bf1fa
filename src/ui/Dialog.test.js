import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import Dialog from './Dialog';
import DialogModal from './DialogModal';

function createSharedDialog(title, onClose) {
  return (
    <DialogModal>
      <Dialog key={title} title={title} onClose={onClose} />
    </DialogModal>
  );
}

const pressAndroidBack = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

test('the Android back button closes a dialog', () => {
  const onClose = jest.fn();
  render(<Dialog title="Menu" onClose={onClose} />);

  pressAndroidBack();

  expect(onClose).toHaveBeenCalled();
});

test('dialogs in a DialogModal replace each other in one native modal', () => {
  render(createSharedDialog('Menu', jest.fn()));
  const firstModal = screen.UNSAFE_getByType(Modal).instance;

  screen.rerender(createSharedDialog('Rename', jest.fn()));

  expect(screen.UNSAFE_getByType(Modal).instance).toBe(firstModal);
});

test('the Android back button closes the dialog that replaced another', () => {
  const closeRename = jest.fn();
  render(createSharedDialog('Menu', jest.fn()));
  screen.rerender(createSharedDialog('Rename', closeRename));

  pressAndroidBack();

  expect(closeRename).toHaveBeenCalled();
});
