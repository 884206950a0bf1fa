import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AccessStatusCard from '../../access/components/AccessStatusCard';
import LayerChips from '../../layers/components/LayerChips';
import LocateButton from '../../location/components/LocateButton';
import MeasureTool from '../../routes/components/MeasureTool';
import { SCREEN_MARGIN } from '../../ui/theme';
import { useMapState } from '../hooks/useMapState';
import { SHEETS } from '../mapContributions';
import LiveMapCredits from './LiveMapCredits';
import MapNotices from './MapNotices';
import MapSearchBar from './MapSearchBar';
import MapToolbar from './MapToolbar';

const TOP_MARGIN = 8;
const TOOL_HEADER_HEIGHT = 64;

/** Everything over the map: the open sheet, the active tool, or else the floating controls. */
export default function MapControls() {
  const sheet = useMapState((state) => state.sheet);
  const tool = useMapState((state) => state.tool);
  const top = useSafeAreaInsets().top + TOP_MARGIN;

  if (sheet) {
    const ActiveSheet = SHEETS[sheet.type];
    return (
      <>
        <MapNotices style={[styles.floatingNotices, { top }]} />
        <ActiveSheet key={sheet.key} {...sheet.params} />
      </>
    );
  }
  if (tool) {
    return (
      <>
        <MapNotices style={[styles.floatingNotices, { top: top + TOOL_HEADER_HEIGHT }]} />
        <MeasureTool />
      </>
    );
  }
  return (
    <View style={[styles.controls, { paddingTop: top }]}>
      <MapSearchBar />
      <LayerChips />
      <View style={styles.middle}>
        <MapNotices style={styles.fill} />
        <MapToolbar />
      </View>
      <View style={styles.footer}>
        <View style={styles.footerRow}>
          <LiveMapCredits style={styles.fill} />
          <LocateButton />
        </View>
        <AccessStatusCard />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, pointerEvents: 'box-none' },
  floatingNotices: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN },
  middle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 8,
    pointerEvents: 'box-none',
  },
  footer: {
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 12,
    pointerEvents: 'box-none',
  },
  footerRow: { flexDirection: 'row', alignItems: 'flex-end', gap: 12, pointerEvents: 'box-none' },
  fill: { flex: 1 },
});
