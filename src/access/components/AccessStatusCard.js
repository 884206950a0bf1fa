import { StyleSheet, View } from 'react-native';

import { useApp } from '../../app/useApp';
import HuntingAreaStatus from '../../huntFish/components/HuntingAreaStatus';
import LocationActionButton from '../../location/components/LocationActionButton';
import { formatAccuracy } from '../../location/services/describeLocation';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import Icon from '../../ui/Icon';
import { FLOATING_SHADOW, RADII } from '../../ui/theme';
import Touchable from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import { usePositionStatus } from '../hooks/usePositionStatus';
import StatusRow from './StatusRow';

const CARD_PADDING = 12;

const preventWrapping = (text) => text.replace(/ /g, '\u00A0');

/** Answers "What land am I on?" while location is on, or says why it cannot. */
export default function AccessStatusCard() {
  const { location, map } = useApp();
  const colors = useColors();
  const { status, fix, problem, checkedFix, description } = usePositionStatus();
  if (status === 'off') return null;

  const detail = problem
    ? description.detail
    : `${description.detail} · ${preventWrapping(formatAccuracy(fix.accuracyM))}`;
  return (
    <View testID="access-status-card" style={[styles.card, { backgroundColor: colors.surface }]}>
      {problem?.action && !fix ? (
        <StatusRow {...description} />
      ) : (
        <Touchable
          label={`${description.title}. ${detail}`}
          accessibilityHint="Shows your coordinates"
          aria-expanded={false}
          hitSlop={CARD_PADDING}
          onPress={() => map.openSheet('position')}
        >
          <StatusRow
            {...description}
            detail={detail}
            trailing={<Icon name="chevron-up" color="secondaryText" />}
          />
        </Touchable>
      )}
      {checkedFix && (
        <HuntingAreaStatus coordinates={checkedFix.coordinates} accuracyM={checkedFix.accuracyM} />
      )}
      {problem?.action && (
        <ButtonRow>
          <Button variant="secondary" label="Not now" onPress={location.turnOff} />
          <LocationActionButton action={problem.action} />
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: CARD_PADDING, borderRadius: RADII.card, ...FLOATING_SHADOW },
});
