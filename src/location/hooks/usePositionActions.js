import { useApp } from '../../app/useApp';
import { createPositionText } from '../../geo/formatCoordinates';

/** Returns `copyPosition` and `sharePosition` for the text of `createPositionText`. */
export function usePositionActions(coordinates, { title, note } = {}) {
  const { services, settings, toast } = useApp();

  const createText = () =>
    createPositionText(coordinates, {
      title,
      note,
      coordFormat: settings.store.getState().coordFormat,
    });

  async function copyPosition() {
    try {
      await services.device.copyText(createText());
      toast.show('Coordinates copied');
    } catch {
      toast.show('Couldn’t copy. Try again.');
    }
  }

  // Android reports every share as sent, so only a failure is announced.
  async function sharePosition() {
    try {
      await services.device.shareText(createText());
    } catch {
      toast.show('Couldn’t share. Try Copy instead.');
    }
  }

  return { copyPosition, sharePosition };
}
