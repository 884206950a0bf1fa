import { StyleSheet } from 'react-native';

import { useApp } from '../../app/useApp';
import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';
import HelpLink from '../../ui/HelpLink';
import ProgressBar from '../../ui/ProgressBar';
import Screen from '../../ui/Screen';
import Text from '../../ui/Text';
import ImportPreview from '../components/ImportPreview';
import { useFileImport } from '../hooks/useFileImport';
import { describeImportFailure, describeItemCounts } from '../services/importMessages';

const INTRODUCTION = {
  icon: 'document-text-outline',
  title: 'Bring in routes and places',
  message:
    'Choose a GPX or KML file of up to 25 MB, from a GPS, another app or a Fenceline backup. You’ll see what’s in it before anything is saved.',
};

const NOTHING_NEW = {
  icon: 'checkmark-circle-outline',
  tone: 'success',
  title: 'Nothing new',
  message: 'You already have everything that can be imported from that file.',
};

function getEmptyStateProps({ status, errorCode }) {
  if (status === 'idle') return INTRODUCTION;
  if (status === 'ready') return NOTHING_NEW;
  const { title, message } = describeImportFailure(errorCode);
  return {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title,
    message: `${message} Nothing was changed.`,
  };
}

function ImportStatus({ state, onChooseFile, onCancel }) {
  if (state.status === 'reading') {
    return (
      <EmptyState icon="document-text-outline" title="Reading the file…" message={state.fileName}>
        <ProgressBar label="Reading the file" progress={state.progress} style={styles.progress} />
        <Text variant="secondary" isTabular>{`${Math.floor(state.progress * 100)}%`}</Text>
        <Button variant="secondary" label="Cancel" onPress={onCancel} />
      </EmptyState>
    );
  }
  return (
    <EmptyState {...getEmptyStateProps(state)}>
      <Button
        icon="folder-open-outline"
        label={state.status === 'idle' ? 'Choose a file' : 'Choose another file'}
        onPress={onChooseFile}
      />
      <HelpLink articleId="import-export" label="About importing" />
    </EmptyState>
  );
}

/** Picks a GPX or KML file, reads it with progress, and previews it before saving. */
export default function ImportScreen({ navigation }) {
  const { toast } = useApp();
  const { state, chooseFile, cancelImport } = useFileImport();
  const { preview } = state;
  const hasItems = Boolean(preview) && preview.routes.length + preview.waypoints.length > 0;

  function returnToLibrary(savedItems) {
    toast.show(`Imported ${describeItemCounts(savedItems)}`);
    const list = savedItems.routes.length > 0 ? 'routes' : 'waypoints';
    if (navigation.isFocused()) navigation.popTo('Library', { list });
    else cancelImport();
  }

  return (
    <Screen title="Import" hasBackButton isScrollable={!hasItems}>
      {hasItems ? (
        <ImportPreview
          fileName={state.fileName}
          preview={preview}
          onSaved={returnToLibrary}
          onCancel={cancelImport}
        />
      ) : (
        <ImportStatus state={state} onChooseFile={chooseFile} onCancel={cancelImport} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { alignSelf: 'stretch' } });
