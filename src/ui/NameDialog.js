import { useState } from 'react';

import { validateName } from '../format/userText';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Dialog from './Dialog';
import TextField from './TextField';

/** Asks for a name and closes once `onSave(name)` resolves. A failed save keeps the typed text. */
export default function NameDialog({ title, initialName = '', onSave, onClose }) {
  const [name, setName] = useState(initialName);
  const [error, setError] = useState(null);
  const [isSaving, setIsSaving] = useState(false);

  const changeName = (text) => {
    setName(text);
    setError(text === '' ? null : validateName(text));
  };

  const saveName = async () => {
    const validationError = validateName(name);
    setError(validationError);
    if (validationError || isSaving) return;
    setIsSaving(true);
    try {
      await onSave(name.trim());
      onClose();
    } catch {
      setError('That couldn’t be saved. Free up some space on your phone and try again.');
      setIsSaving(false);
    }
  };

  return (
    <Dialog title={title} onClose={onClose}>
      <TextField
        label="Name"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        value={name}
        error={error}
        onChangeText={changeName}
        onSubmitEditing={saveName}
      />
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={onClose} />
        <Button label="Save" isBusy={isSaving} onPress={saveName} />
      </ButtonRow>
    </Dialog>
  );
}
