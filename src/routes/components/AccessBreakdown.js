import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { ACCESS_TYPES } from '../../access/accessTypes';
import AccessSwatch from '../../access/components/AccessSwatch';
import { formatLength } from '../../format/formatQuantity';
import HelpLink from '../../ui/HelpLink';
import Text from '../../ui/Text';
import { MAP_COLORS } from '../../ui/theme';
import { isReportableLength } from '../services/describeRouteAccess';
import { STRETCH_STYLES } from '../stretchStyles';

const KEY_WIDTH = 32;
const LINE_WIDTH = 4;

function LineKey({ color, dashArray }) {
  const ends = { x1: 4, x2: KEY_WIDTH - 4, y1: 6, y2: 6 };
  return (
    <Svg aria-hidden width={KEY_WIDTH} height={12}>
      <Line {...ends} stroke={MAP_COLORS.halo} strokeWidth={8} strokeLinecap="round" />
      <Line
        {...ends}
        stroke={color}
        strokeWidth={LINE_WIDTH}
        strokeDasharray={dashArray?.map((length) => length * (LINE_WIDTH - 1))}
      />
    </Svg>
  );
}

function BreakdownRow({ leading, label, lengthM = 0, isDetail }) {
  if (!isReportableLength(lengthM)) return null;
  const color = isDetail ? 'secondaryText' : 'text';
  return (
    <View accessible style={[styles.row, isDetail && styles.detailRow]}>
      {leading}
      <Text variant="secondary" color={color} style={styles.label}>
        {label}
      </Text>
      <Text variant="secondary" color={color} weight={isDetail ? 'regular' : 'semibold'} isTabular>
        {formatLength(lengthM)}
      </Text>
    </View>
  );
}

/** The lengths of an access check's `result` by status and access type; also the line legend. */
export default function AccessBreakdown({ result }) {
  return (
    <View>
      {STRETCH_STYLES.map(({ status, label, color, dashArray }) => (
        <BreakdownRow
          key={status}
          leading={<LineKey color={color} dashArray={dashArray} />}
          label={label}
          lengthM={result.lengthByStatus[status]}
        />
      ))}
      {ACCESS_TYPES.map(({ id, label }) => (
        <BreakdownRow
          key={id}
          isDetail
          leading={<AccessSwatch accessType={id} size={16} />}
          label={label}
          lengthM={result.lengthByAccessType[id]}
        />
      ))}
      <HelpLink articleId="measure-a-route" label="How the access check works" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 6 },
  detailRow: { paddingLeft: KEY_WIDTH + 10, paddingVertical: 4 },
  label: { flex: 1 },
});
