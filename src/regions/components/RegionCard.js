import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { formatByteCount } from '../../format/formatQuantity';
import { useIsOnline } from '../../network/useIsOnline';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import HelpLink from '../../ui/HelpLink';
import Icon from '../../ui/Icon';
import IconButton from '../../ui/IconButton';
import ProgressBar from '../../ui/ProgressBar';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { describeRegion } from '../services/describeRegion';
import { estimateUpdateByteCount } from '../services/estimateRegion';
import { isPending, isStale } from '../services/regionStates';
import RegionThumbnail from './RegionThumbnail';

function UpdateButton({ region, onPress }) {
  const byteCount = estimateUpdateByteCount(useApp().layers, region);
  const label = byteCount ? `Update · ${formatByteCount(byteCount)}` : 'Update';
  return (
    <Button
      variant="secondary"
      label={label}
      accessibilityLabel={`${label}, ${region.name}`}
      onPress={onPress}
    />
  );
}

function ProgressRow({ region, progress, onCancel }) {
  return (
    <View style={styles.progressRow}>
      <ProgressBar progress={progress} label={`${region.name} download`} style={styles.fill} />
      <Button
        variant="plain"
        label="Cancel"
        accessibilityLabel={`Cancel ${region.name}`}
        onPress={onCancel}
      />
    </View>
  );
}

function RetryActions({ region, onRetry }) {
  return (
    <View style={styles.retryActions}>
      <Button
        variant="secondary"
        label="Retry"
        accessibilityLabel={`Retry ${region.name}`}
        onPress={onRetry}
      />
      <HelpLink articleId="download-stopped" label="Why did it stop?" />
    </View>
  );
}

/** One region with its status and next action. Only this card re-renders on its progress. */
function RegionCard({ region, actions, onOpenMenu, onCancel }) {
  const { regions, layers } = useApp();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const progress = useStore(regions.progressStore, (state) => state[region.id] ?? 0);
  const isRateLimited = useStore(
    regions.queueStore,
    (state) => state.isRateLimited && isPending(region),
  );
  const hasUpdate = useStore(
    layers.store,
    (state) => region.state === 'complete' && isStale(region, state.layers),
  );
  const conditions = { progress, isOnline, isRateLimited, isStale: hasUpdate };
  const { detail, status, tone, icon } = describeRegion(region, conditions);
  const queueDownload = () => actions.queueDownload(region);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable
          label={`${region.name}, ${status}, ${detail}`}
          accessibilityHint="Shows the region on the map"
          onPress={() => actions.showOnMap(region)}
          style={styles.summary}
        >
          {!isLargeText && <RegionThumbnail region={region} />}
          <View style={styles.fill}>
            <Text weight="semibold">{region.name}</Text>
            <Text variant="secondary">{detail}</Text>
            <View style={styles.status}>
              {icon && <Icon name={icon} size={18} color={tone} />}
              <Text variant="secondary" weight="semibold" color={tone} style={styles.fill}>
                {status}
              </Text>
            </View>
          </View>
        </Touchable>
        <IconButton
          isPlain
          icon="ellipsis-horizontal"
          color="secondaryText"
          label={`Options for ${region.name}`}
          onPress={() => onOpenMenu(region)}
          style={styles.menuButton}
        />
      </View>
      {isPending(region) && (
        <ProgressRow region={region} progress={progress} onCancel={() => onCancel(region)} />
      )}
      {hasUpdate && <UpdateButton region={region} onPress={queueDownload} />}
      {region.state === 'failed' && <RetryActions region={region} onRetry={queueDownload} />}
    </Card>
  );
}

export default memo(RegionCard);

const styles = StyleSheet.create({
  card: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 2 },
  menuButton: { marginRight: -12 },
  progressRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -12,
    marginRight: -16,
    marginBottom: -16,
  },
  retryActions: { marginBottom: -12 },
});
