import { useApp } from '../../app/useApp';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import Notice from '../../ui/Notice';

const FAILURE_MESSAGES = {
  save: 'The screenshot couldn’t be saved. Free up some space on your phone and try again.',
  share: 'The screenshot couldn’t be shared. Try again.',
};

/** The Save and Share buttons, under the reason that the last attempt failed, if it did. */
export default function ExportActions({ pendingAction, failure, saveToPhotos, shareImage }) {
  const { device } = useApp().services;
  return (
    <>
      {failure === 'permission' && (
        <Notice
          tone="warning"
          title="Fenceline isn’t allowed to add photos."
          message="You can still share this screenshot."
        >
          <Button
            variant="plain"
            label="Open Settings"
            onPress={() => device.openSystemSettings()}
          />
        </Notice>
      )}
      {failure in FAILURE_MESSAGES && <Notice tone="danger" message={FAILURE_MESSAGES[failure]} />}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="share-outline"
          label="Share"
          isBusy={pendingAction === 'share'}
          isDisabled={pendingAction === 'save'}
          onPress={shareImage}
        />
        <Button
          icon="download-outline"
          label="Save"
          accessibilityLabel="Save to photos"
          isBusy={pendingAction === 'save'}
          isDisabled={pendingAction === 'share'}
          onPress={saveToPhotos}
        />
      </ButtonRow>
    </>
  );
}
