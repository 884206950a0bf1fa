const TILE_EXTENT = 4096;
const PASTURE_COLORS = ['#7C9150', '#869A57', '#748B4B', '#8F9C5C', '#80954F', '#9B9C66'];
const WATER_COLOR = '#1D4A5E';
const WIDTHS_M = { river: 34, stream: 10, creek: 3, highway: 14, road: 8 };

/** Returns an SVG image, `size` pixels square, that resembles an aerial photo of `tileLayers`. */
export function drawImagery(tileLayers, { size, tileWidthM }) {
  const getWidth = (widthM) => (widthM / tileWidthM) * TILE_EXTENT;
  const fillArea = (color) => `fill="${color}" fill-rule="evenodd"`;
  const strokeLine = (color, widthM) =>
    `fill="none" stroke="${color}" stroke-width="${getWidth(widthM)}"`;
  const drawLayer = (name, getAttributes) =>
    (tileLayers[name]?.features ?? []).map(({ geometry, tags, type }) => {
      const pathEnd = type === 3 ? 'Z' : '';
      const pathData = geometry.map((ring) => `M${ring.join('L')}${pathEnd}`).join('');
      return `<path d="${pathData}" ${getAttributes(tags)}/>`;
    });
  const drawPaddock = ({ variant }) =>
    `${fillArea(PASTURE_COLORS[Math.floor(variant * PASTURE_COLORS.length)])}
    stroke="#5A7040" stroke-width="${getWidth(4)}"`;

  const paths = [
    drawLayer('land', () => fillArea(PASTURE_COLORS[0])),
    drawLayer('paddocks', drawPaddock),
    drawLayer('bush', () => fillArea('#3D6236')),
    drawLayer('tussock', () => fillArea('#9C9166')),
    drawLayer('rivers', ({ kind }) => strokeLine('#A3A692', WIDTHS_M[kind] * 1.3)),
    drawLayer('rivers', ({ kind }) => strokeLine('#3C6C74', WIDTHS_M[kind] * 0.7)),
    drawLayer('lakes', () => fillArea(WATER_COLOR)),
    drawLayer('roads', ({ kind }) => strokeLine('#BDB7A6', WIDTHS_M[kind])),
    drawLayer('buildings', () => fillArea('#D8D2C8')),
  ];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="0 0 ${TILE_EXTENT} ${TILE_EXTENT}" stroke-linejoin="round">
    <rect width="100%" height="100%" fill="${WATER_COLOR}"/>${paths.flat().join('')}</svg>`;
}
