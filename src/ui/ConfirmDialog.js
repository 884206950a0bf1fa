import Button from './Button';
import ButtonRow from './ButtonRow';
import Dialog from './Dialog';

/** Asks before a destructive action. `message` names what is removed and what stays. */
export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}) {
  return (
    <Dialog title={title} message={message} onClose={onClose}>
      <ButtonRow>
        <Button variant="secondary" label={cancelLabel} onPress={onClose} />
        <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      </ButtonRow>
    </Dialog>
  );
}
