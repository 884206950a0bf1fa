import { useReducer } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '../../ui/IconButton';
import Screen from '../../ui/Screen';
import { RADII, SCREEN_MARGIN } from '../../ui/theme';
import { useColors } from '../../ui/useColors';
import { useScreenshotExport } from '../hooks/useScreenshotExport';
import { createEditorState, getAnnotations, reduceEditor } from '../services/reduceEditor';
import AnnotationCanvas from './AnnotationCanvas';
import DiscardMarksGuard from './DiscardMarksGuard';
import EditorToolbar from './EditorToolbar';
import ExportActions from './ExportActions';
import LabelDialog from './LabelDialog';

/** Annotates `image`, a Skia image of a map view of `size` points, and saves or shares it. */
export default function ScreenshotEditor({ image, size, font }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [state, dispatch] = useReducer(reduceEditor, size, createEditorState);
  const annotations = getAnnotations(state);
  const scene = { image, size, font, annotations };
  const { savedAnnotations, ...exportProps } = useScreenshotExport(scene);

  const undoButton = (
    <IconButton
      isPlain
      icon="arrow-undo-outline"
      label="Undo"
      isDisabled={state.history.length === 1}
      onPress={() => dispatch({ type: 'undo' })}
    />
  );

  return (
    <Screen title="Screenshot" hasBackButton isScrollable={false} action={undoButton}>
      <AnnotationCanvas scene={scene} dispatch={dispatch} />
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.panel, { backgroundColor: colors.surface }]}
        contentContainerStyle={[styles.controls, { paddingBottom: insets.bottom + 12 }]}
      >
        <EditorToolbar tool={state.tool} color={state.color} dispatch={dispatch} />
        <ExportActions {...exportProps} />
      </ScrollView>
      {state.labelRequest && (
        <LabelDialog
          label={state.labelRequest.label}
          font={font}
          maxWidth={size.width}
          dispatch={dispatch}
        />
      )}
      <DiscardMarksGuard
        hasUnsavedMarks={annotations.length > 0 && annotations !== savedAnnotations}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '60%',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  controls: { gap: 12, paddingTop: 12, paddingHorizontal: SCREEN_MARGIN },
});
