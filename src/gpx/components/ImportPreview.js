import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useApp } from '../../app/useApp';
import { formatCount } from '../../format/formatQuantity';
import { formatDecimalDegrees } from '../../geo/formatCoordinates';
import MarkerBadge from '../../markers/MarkerBadge';
import RouteThumbnail from '../../routes/components/RouteThumbnail';
import { describeRoute } from '../../routes/services/describeRoute';
import { isEditableRoute } from '../../routes/services/routeGeometry';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import Card from '../../ui/Card';
import Icon from '../../ui/Icon';
import ListRow from '../../ui/ListRow';
import Notice from '../../ui/Notice';
import { SCREEN_CONTENT_STYLE } from '../../ui/Screen';
import ScreenFooter from '../../ui/ScreenFooter';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import { getWaypointMarkerId } from '../../waypoints/waypointIcons';
import { saveImport } from '../services/importItems';
import { describeItemCounts, describeOmissions } from '../services/importMessages';

function listRows({ routes, waypoints }) {
  return [
    ...routes.map((route) => ({
      key: `route:${route.id}`,
      item: route,
      subtitle: describeRoute(route) + (isEditableRoute(route) ? '' : ' · View\u00A0only'),
      leading: <RouteThumbnail route={route} />,
    })),
    ...waypoints.map((waypoint) => ({
      key: `waypoint:${waypoint.id}`,
      item: waypoint,
      subtitle: formatDecimalDegrees(waypoint.coordinates),
      leading: <MarkerBadge markerId={getWaypointMarkerId(waypoint.icon)} size={48} />,
    })),
  ];
}

function PreviewRow({ row, isSelected, onToggle }) {
  return (
    <Touchable
      role="checkbox"
      label={`${row.item.name}, ${row.subtitle}`}
      aria-checked={isSelected}
      onPress={onToggle}
    >
      <Card style={styles.card}>
        <ListRow
          title={row.item.name}
          subtitle={row.subtitle}
          leading={row.leading}
          trailing={
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={isSelected ? 'accent' : 'control'}
            />
          }
        />
      </Card>
    </Touchable>
  );
}

function PreviewHeader({ fileName, preview }) {
  const omissions = describeOmissions(preview);
  return (
    <View style={styles.header}>
      <View>
        <Text role="heading" weight="semibold">{`Found ${describeItemCounts(preview)}`}</Text>
        <Text variant="secondary">{fileName}</Text>
      </View>
      {omissions !== '' && <Notice tone="accent" message={omissions} />}
      {!preview.routes.every(isEditableRoute) && (
        <Notice
          tone="accent"
          message="A track with over 500 points or several parts is kept whole, view only. You can edit a copy."
        />
      )}
    </View>
  );
}

/** Lists what a file holds, and saves the ticked items. `onSaved` receives them. */
export default function ImportPreview({ fileName, preview, onSaved, onCancel }) {
  const app = useApp();
  const rows = useMemo(() => listRows(preview), [preview]);
  const [excludedItems, setExcludedItems] = useState(() => new Set());
  const [saveStatus, setSaveStatus] = useState('idle');
  const isSelected = (item) => !excludedItems.has(item);

  function toggleItem(item) {
    const nextItems = new Set(excludedItems);
    if (isSelected(item)) nextItems.add(item);
    else nextItems.delete(item);
    setExcludedItems(nextItems);
  }

  async function saveSelection() {
    const selection = {
      routes: preview.routes.filter(isSelected),
      waypoints: preview.waypoints.filter(isSelected),
    };
    setSaveStatus('saving');
    try {
      await saveImport(app, selection);
      onSaved(selection);
    } catch {
      setSaveStatus('failed');
    }
  }

  const selectedCount = rows.length - excludedItems.size;
  return (
    <>
      <FlatList
        data={rows}
        windowSize={7}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        ListHeaderComponent={<PreviewHeader fileName={fileName} preview={preview} />}
        renderItem={({ item: row }) => (
          <PreviewRow
            row={row}
            isSelected={isSelected(row.item)}
            onToggle={() => toggleItem(row.item)}
          />
        )}
      />
      <ScreenFooter>
        {saveStatus === 'failed' && (
          <Notice
            tone="danger"
            message="Nothing was saved. Free up some space on your phone and try again."
          />
        )}
        <ButtonRow>
          <Button
            variant="secondary"
            label="Cancel"
            isDisabled={saveStatus === 'saving'}
            onPress={onCancel}
          />
          <Button
            label={`Save ${formatCount(selectedCount, 'item')}`}
            isBusy={saveStatus === 'saving'}
            isDisabled={selectedCount === 0}
            onPress={saveSelection}
          />
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
  card: { paddingVertical: 2, paddingHorizontal: 12 },
});
