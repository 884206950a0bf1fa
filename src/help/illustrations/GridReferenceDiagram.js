import { Circle, Path } from 'react-native-svg';

import { formatTopo50 } from '../../geo/topo50';
import { MAP_COLORS } from '../../ui/theme';
import Diagram, { DiagramLabel } from './Diagram';

const REFERENCE = formatTopo50({ easting: 1464700, northing: 5171400 });
const [SHEET, EASTING_FIGURES, NORTHING_FIGURES] = REFERENCE.split(' ');

// The grid square spans x 50 to 170 and y 145 to 25, so one tenth is 12 units.
export default function GridReferenceDiagram() {
  return (
    <Diagram
      label={`A grid square. Seven tenths across from line 64 and four tenths up from line 71 is ${REFERENCE}.`}
    >
      <Path
        d="M50 12V157M170 12V157M38 25H182M38 145H182"
        stroke={MAP_COLORS.coast}
        strokeWidth={2}
      />
      <Path d="M50 145H134" stroke={MAP_COLORS.accent} strokeWidth={4} />
      <Path d="M134 147V97" stroke={MAP_COLORS.danger} strokeWidth={4} />
      <Circle
        cx={134}
        cy={97}
        r={6}
        fill={MAP_COLORS.ink}
        stroke={MAP_COLORS.halo}
        strokeWidth={2}
      />
      {[
        [50, 172, '64'],
        [170, 172, '65'],
        [24, 150, '71'],
        [24, 30, '72'],
        [90, 137, '7 across'],
        [112, 114, '4 up'],
      ].map(([x, y, text]) => (
        <DiagramLabel key={text} x={x} y={y}>
          {text}
        </DiagramLabel>
      ))}
      {[`Sheet ${SHEET}`, `Across ${EASTING_FIGURES}`, `Up ${NORTHING_FIGURES}`].map(
        (text, index) => (
          <DiagramLabel key={text} x={204} y={66 + index * 26} fontSize={16} textAnchor="start">
            {text}
          </DiagramLabel>
        ),
      )}
    </Diagram>
  );
}
