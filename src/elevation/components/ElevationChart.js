import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { formatLength } from '../../format/formatQuantity';
import { FONTS } from '../../ui/theme';
import { useColors } from '../../ui/useColors';
import { CHART_HEIGHT, createChartLayout } from '../services/createChartLayout';

const WIDTH_BEFORE_LAYOUT = 280;

function ChartAxes({ layout }) {
  const colors = useColors();
  const labelProps = { fill: colors.secondaryText, fontFamily: FONTS.regular, fontSize: 11 };
  return (
    <>
      {layout.heightLabels.map(({ y, text }) => (
        <G key={text}>
          <Line x1={layout.left} x2={layout.right} y1={y} y2={y} stroke={colors.border} />
          <SvgText {...labelProps} x={layout.left - 6} y={y + 4} textAnchor="end">
            {text}
          </SvgText>
        </G>
      ))}
      {layout.distanceLabels.map(({ x, text, isLast }) => (
        <SvgText
          key={text}
          {...labelProps}
          x={x}
          y={CHART_HEIGHT - 4}
          textAnchor={isLast ? 'end' : 'middle'}
        >
          {text}
        </SvgText>
      ))}
    </>
  );
}

/** Charts height against distance. Touching or dragging it calls `onCursorChange(sample)`. */
export default function ElevationChart({ profile, cursorSample, onCursorChange }) {
  const colors = useColors();
  const [width, setWidth] = useState(WIDTH_BEFORE_LAYOUT);
  const layout = useMemo(() => createChartLayout(profile, width), [profile, width]);
  const dragGesture = useMemo(() => {
    const moveCursor = ({ x }) => onCursorChange(layout.findNearestSample(x));
    return Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .failOffsetY([-8, 8])
      .onBegin(moveCursor)
      .onUpdate(moveCursor);
  }, [layout, onCursorChange]);
  const lengthText = formatLength(profile.samples[profile.samples.length - 1].distM);
  const cursorX = cursorSample && layout.getX(cursorSample.distM);

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={`Chart of height over ${lengthText}`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        <Svg width={width} height={CHART_HEIGHT}>
          <ChartAxes layout={layout} />
          <Path d={layout.areaPath} fill={colors.accent} fillOpacity={0.18} />
          <Path
            d={layout.linePath}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          {cursorSample && (
            <>
              <Line
                x1={cursorX}
                x2={cursorX}
                y1={layout.top}
                y2={layout.bottom}
                stroke={colors.secondaryText}
              />
              <Circle
                cx={cursorX}
                cy={layout.getY(cursorSample.elevM)}
                r={5}
                fill={colors.accent}
                stroke={colors.text}
                strokeWidth={2}
              />
            </>
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT, userSelect: 'none' } });
