import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../ui/Button';
import Icon from '../../ui/Icon';
import Notice from '../../ui/Notice';
import ProgressBar from '../../ui/ProgressBar';
import Text from '../../ui/Text';
import { getToneColors, RADII, TOUCH_TARGET } from '../../ui/theme';
import Touchable from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import { useRouteAccess } from '../hooks/useRouteAccess';
import { describeRouteAccess } from '../services/describeRouteAccess';
import AccessBreakdown from './AccessBreakdown';

// Larger text would make the sheet cover the stretches that it describes.
const MAX_FONT_SCALE = 1.4;

function Findings({ result, isOutdated, isExpanded, onPress }) {
  const { tone, icon, findings } = describeRouteAccess(result.lengthByStatus);
  const { foreground, background } = getToneColors(useColors(), tone);
  return (
    <Touchable
      aria-expanded={isExpanded}
      aria-busy={isOutdated}
      accessibilityHint="Shows the length on each kind of land"
      onPress={onPress}
      style={[styles.findings, { backgroundColor: background }, isOutdated && styles.outdated]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <View aria-live="polite" style={styles.text}>
        {findings.map(({ lengthText, message }) => (
          <Text
            key={message}
            variant="secondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            color={foreground}
          >
            {lengthText && (
              <Text
                variant="secondary"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                weight="semibold"
                color={foreground}
              >
                {`${lengthText} `}
              </Text>
            )}
            {message}
          </Text>
        ))}
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color={foreground} />
    </Touchable>
  );
}

/** Runs the access check of `lines` and shows its totals, which expand to a breakdown. */
export default function RouteAccessSummary({ checkId, lines, hasProgressBar }) {
  const { result, isChecking, hasFailed, progress, retry } = useRouteAccess(checkId, lines);
  const [isExpanded, setIsExpanded] = useState(false);

  if (hasFailed) {
    return (
      <Notice tone="danger" message="Access couldn’t be checked, so treat all of it as unknown.">
        <Button variant="plain" label="Retry" onPress={retry} />
      </Notice>
    );
  }
  if (!result) {
    return (
      <Notice icon="time-outline" message="Checking access…" style={styles.pending}>
        {hasProgressBar && <ProgressBar label="Checking access" progress={progress} />}
      </Notice>
    );
  }
  return (
    <>
      <Findings
        result={result}
        isOutdated={isChecking}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <AccessBreakdown result={result} />}
    </>
  );
}

const styles = StyleSheet.create({
  findings: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 12,
    borderRadius: RADII.button,
  },
  outdated: { opacity: 0.5 },
  pending: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  text: { flex: 1, gap: 2 },
});
