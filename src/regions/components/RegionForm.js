import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApp } from '../../app/useApp';
import { formatByteCount, formatCount, formatNumber } from '../../format/formatQuantity';
import { MAX_NAME_LENGTH, truncateText } from '../../format/userText';
import { getBboxCenter } from '../../geo/bbox';
import { useIsOnline } from '../../network/useIsOnline';
import Button from '../../ui/Button';
import Icon from '../../ui/Icon';
import NameDialog from '../../ui/NameDialog';
import Notice from '../../ui/Notice';
import Text from '../../ui/Text';
import { SCREEN_MARGIN, TOUCH_TARGET } from '../../ui/theme';
import Touchable from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import { useAsyncValue } from '../hooks/useAsyncValue';
import { useRegionEstimate } from '../hooks/useRegionEstimate';
import { MAX_TILE_COUNT } from '../services/estimateRegion';
import RegionOptions from './RegionOptions';

const DEBOUNCE_MS = 250;
// The footer does not scroll, so larger text would leave no room for the options.
const FOOTER_MAX_FONT_SCALE = 1.4;
const FALLBACK_NAME = 'My region';

function describeRefusal({ reason, missingByteCount }) {
  if (reason === 'tooManyTiles') {
    return {
      title: `Over the limit of ${formatNumber(MAX_TILE_COUNT)} tiles.`,
      message: 'Choose a smaller area or less detail.',
    };
  }
  return {
    title: 'Not enough space.',
    message: `Free up ${formatByteCount(missingByteCount)}, or choose a smaller area or less detail.`,
  };
}

function useSuggestedName(bbox) {
  const { search } = useApp();
  const loadName = useCallback(() => search.findNearestName(getBboxCenter(bbox)), [search, bbox]);
  return useAsyncValue(loadName, DEBOUNCE_MS) ?? FALLBACK_NAME;
}

function NameButton({ name, onPress }) {
  return (
    <Touchable label={`Name: ${name}. Rename`} onPress={onPress} style={styles.nameButton}>
      <Text weight="semibold" style={styles.name}>
        {name}
      </Text>
      <Icon name="pencil" size={18} color="accentText" />
    </Touchable>
  );
}

/** The name, options, live estimate and Download button for the area in `settings.bbox`. */
export default function RegionForm({ settings, initialName, detailLevels, onChange, onQueued }) {
  const { regions, toast } = useApp();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [chosenName, setChosenName] = useState(initialName);
  const [isNaming, setIsNaming] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const suggestedName = useSuggestedName(settings.bbox);
  const name = truncateText(chosenName ?? suggestedName, MAX_NAME_LENGTH);
  const { tileCount, byteCount, refusal } = useRegionEstimate(settings, DEBOUNCE_MS);

  async function queueDownload() {
    setIsSaving(true);
    try {
      const result = await regions.addRegion({ ...settings, name });
      if (result.refusal) toast.show(Object.values(describeRefusal(result.refusal)).join(' '));
      else onQueued();
    } catch (error) {
      console.warn(`Adding a region failed: ${error.message}`);
      toast.show('The download couldn’t start. Try again.');
    }
    setIsSaving(false);
  }

  return (
    <View style={[styles.form, { paddingBottom: insets.bottom, backgroundColor: colors.surface }]}>
      <ScrollView contentContainerStyle={styles.content}>
        {refusal ? (
          <Notice tone="danger" {...describeRefusal(refusal)} style={styles.refusal} />
        ) : (
          <NameButton name={name} onPress={() => setIsNaming(true)} />
        )}
        <RegionOptions settings={settings} detailLevels={detailLevels} onChange={onChange} />
      </ScrollView>
      <View style={[styles.footer, { borderTopColor: colors.border }]}>
        <View accessible style={styles.estimate}>
          <Text
            weight="semibold"
            isTabular
            maxFontSizeMultiplier={FOOTER_MAX_FONT_SCALE}
          >{`About ${formatByteCount(byteCount)}`}</Text>
          <Text variant="secondary" isTabular maxFontSizeMultiplier={FOOTER_MAX_FONT_SCALE}>
            {formatCount(tileCount, 'tile')}
          </Text>
        </View>
        <Button
          icon="cloud-download-outline"
          label={isOnline ? 'Download' : 'Download later'}
          isBusy={isSaving}
          isDisabled={refusal !== null}
          onPress={queueDownload}
          style={styles.downloadButton}
        />
      </View>
      {isNaming && (
        <NameDialog
          title="Name this region"
          initialName={name}
          onSave={setChosenName}
          onClose={() => setIsNaming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 12 },
  refusal: { marginTop: 4, marginBottom: -4, paddingVertical: 6 },
  nameButton: {
    minHeight: TOUCH_TARGET,
    marginBottom: -8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  name: { flexShrink: 1, fontSize: 18, lineHeight: 24 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 4,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
    borderTopWidth: 1,
  },
  estimate: { flexGrow: 1 },
  downloadButton: { flexGrow: 1 },
});
