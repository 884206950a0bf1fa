import { useState } from 'react';

import { validateName, validateNote } from '../../format/userText';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import Dialog from '../../ui/Dialog';
import Notice from '../../ui/Notice';
import TextField from '../../ui/TextField';
import WaypointIconPicker from './WaypointIconPicker';

/**
 * Edits a waypoint's `{ name, icon, note }` and closes once `onSave(details)` resolves.
 * A failed save keeps the typed text, and closing with changed text asks first.
 */
export default function WaypointEditor({ title, initialDetails, onSave, onClose }) {
  const [details, setDetails] = useState(initialDetails);
  const [saveStatus, setSaveStatus] = useState('idle');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const nameError = validateName(details.name);
  const noteError = validateNote(details.note);
  const isUntouchedName = details.name === '' && saveStatus === 'idle';
  const changeField = (field) => (value) => setDetails((state) => ({ ...state, [field]: value }));

  async function saveDetails() {
    if (nameError || noteError) {
      setSaveStatus('invalid');
      return;
    }
    setSaveStatus('saving');
    try {
      await onSave(details);
      onClose();
    } catch {
      setSaveStatus('failed');
    }
  }

  function requestClose() {
    const hasTyped = details.name !== initialDetails.name || details.note !== initialDetails.note;
    if (hasTyped) setIsConfirmingDiscard(true);
    else onClose();
  }

  if (isConfirmingDiscard) {
    const keepEditing = () => setIsConfirmingDiscard(false);
    return (
      <Dialog title="Discard what you typed?" onClose={keepEditing}>
        <ButtonRow>
          <Button variant="secondary" label="Keep editing" onPress={keepEditing} />
          <Button variant="danger" label="Discard" onPress={onClose} />
        </ButtonRow>
      </Dialog>
    );
  }

  return (
    <Dialog title={title} onClose={requestClose}>
      <TextField
        label="Name"
        autoFocus={initialDetails.name === ''}
        enterKeyHint="done"
        value={details.name}
        error={isUntouchedName ? null : nameError}
        onChangeText={changeField('name')}
      />
      <WaypointIconPicker value={details.icon} onChange={changeField('icon')} />
      <TextField
        label="Note (optional)"
        multiline
        value={details.note}
        error={noteError}
        onChangeText={changeField('note')}
      />
      {saveStatus === 'failed' && (
        <Notice
          tone="danger"
          message="That couldn’t be saved. Free up some space on your phone and try again."
        />
      )}
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={requestClose} />
        <Button label="Save place" isBusy={saveStatus === 'saving'} onPress={saveDetails} />
      </ButtonRow>
    </Dialog>
  );
}
