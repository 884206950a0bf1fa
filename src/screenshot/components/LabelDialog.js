import { useState } from 'react';

import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import Dialog from '../../ui/Dialog';
import TextField from '../../ui/TextField';
import { measureLabel } from '../services/measureLabel';

/** Asks for the text of a new label, or of the existing `label`. */
export default function LabelDialog({ label, font, maxWidth, dispatch }) {
  const [text, setText] = useState(label?.text ?? '');
  const [error, setError] = useState(null);
  const cancelLabel = () => dispatch({ type: 'cancelLabel' });

  function changeText(nextText) {
    setText(nextText);
    setError(null);
  }

  function submitLabel() {
    const trimmedText = text.trim();
    const measurement = measureLabel(trimmedText, font, maxWidth);
    if (measurement.error) setError(measurement.error);
    else dispatch({ type: 'submitLabel', text: trimmedText, width: measurement.width });
  }

  return (
    <Dialog title={label ? 'Edit label' : 'Add a label'} onClose={cancelLabel}>
      <TextField
        label="Label text"
        autoFocus
        enterKeyHint="done"
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={submitLabel}
      />
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={cancelLabel} />
        <Button label="Done" onPress={submitLabel} />
      </ButtonRow>
    </Dialog>
  );
}
