import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import ConfirmDialog from '../../ui/ConfirmDialog';

/** Asks before the screen is left, by any route, while `hasUnsavedMarks`. */
export default function DiscardMarksGuard({ hasUnsavedMarks }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasUnsavedMarks, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title="Discard your marks?"
      message="The marks on this screenshot haven’t been saved to your photos. The map won’t change."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
