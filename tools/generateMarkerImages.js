// Renders every map marker and hatch to assets/markers at 1x, 2x and 3x.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { initWasm, Resvg } from '@resvg/resvg-wasm';

import { BADGE_IMAGE_SIZE, HATCH_STYLES, MARKER_STYLES } from '../src/markers/markerStyles';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/markers');
const ICON_PACKAGE = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const GLYPH_MAP = require(`${ICON_PACKAGE}/glyphmaps/MaterialCommunityIcons.json`);
const SCALE_SUFFIXES = { 1: '', 2: '@2x', 3: '@3x' };
// The distance from the centre of a glyph's em square to its baseline, in em.
const BASELINE_OFFSET_EM = 0.375;
const SHADOW_FILTER = `<filter id="shadow" x="-30%" y="-30%" width="160%" height="160%">
  <feDropShadow dx="0" dy="0.8" stdDeviation="1" flood-opacity="0.4"/></filter>`;

function createSvg(width, height, content) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
}

function drawGlyph(name, x, y, size) {
  if (!GLYPH_MAP[name]) throw new Error(`Glyph "${name}" is not in MaterialCommunityIcons.`);
  return `<text x="${x - size / 2}" y="${y + size * BASELINE_OFFSET_EM}" font-size="${size}"
    fill="#FFF">&#${GLYPH_MAP[name]};</text>`;
}

function drawBadge({ color, glyph, secondHalf, isClosed }) {
  const face = secondHalf
    ? `<path d="M36.73 11.27A18 18 0 0 1 11.27 36.73Z" fill="${secondHalf.color}"/>
       <path d="M37 11L11 37" stroke="#FFF" stroke-width="1.2"/>
       ${drawGlyph(glyph, 18, 18, 16)}${drawGlyph(secondHalf.glyph, 29.5, 30, 16)}`
    : drawGlyph(glyph, 24, 24, 23);
  const closedSign = `<circle cx="37.5" cy="10.5" r="8.5" fill="#D0140A" stroke="#FFF" stroke-width="2"/>
    <rect x="33" y="9" width="9" height="3" fill="#FFF"/>`;
  return createSvg(
    BADGE_IMAGE_SIZE,
    BADGE_IMAGE_SIZE,
    `${SHADOW_FILTER}<circle cx="24" cy="24" r="21" fill="#FFF" filter="url(#shadow)"/>
     <circle cx="24" cy="24" r="18" fill="${color}"/>${face}${isClosed ? closedSign : ''}`,
  );
}

function drawHatch({ color, size, lineWidth, directions }) {
  // Diagonals repeat one tile to each side, so that the stroke is unbroken at the tile's corners.
  const offsets = [-size, 0, size];
  const pathByDirection = {
    rising: offsets.map((offset) => `M${offset - size} ${2 * size}l${3 * size} ${-3 * size}`),
    falling: offsets.map((offset) => `M${offset - size} ${-size}l${3 * size} ${3 * size}`),
    horizontal: [`M0 ${size / 2}h${size}`],
  };
  const pathData = directions.flatMap((direction) => pathByDirection[direction]).join('');
  return createSvg(
    size,
    size,
    `<path d="${pathData}" stroke="${color}" stroke-width="${lineWidth}"/>`,
  );
}

/** The tip touches the bottom edge, for `icon-anchor: bottom`. */
function drawPin() {
  return createSvg(
    36,
    46,
    `${SHADOW_FILTER}<path d="M18 44C14 37 4 28 4 17a14 14 0 0 1 28 0c0 11-10 20-14 27Z"
       fill="#D92D20" stroke="#FFF" stroke-width="2.5" stroke-linejoin="round" filter="url(#shadow)"/>
     <circle cx="18" cy="17" r="5" fill="#FFF"/>`,
  );
}

/** The apex is at the centre and the cone points north, for `icon-rotate`. */
function drawHeadingCone() {
  return createSvg(
    112,
    112,
    `<radialGradient id="fade" gradientUnits="userSpaceOnUse" cx="56" cy="56" r="56">
       <stop offset="0.15" stop-color="#1A6FE0" stop-opacity="0.75"/>
       <stop offset="1" stop-color="#1A6FE0" stop-opacity="0.08"/></radialGradient>
     <path d="M56 56L28 7.5A56 56 0 0 1 84 7.5Z" fill="url(#fade)"/>`,
  );
}

async function generateMarkerImages() {
  await initWasm(await readFile(require.resolve('@resvg/resvg-wasm/index_bg.wasm')));
  const iconFont = await readFile(
    require.resolve(`${ICON_PACKAGE}/Fonts/MaterialCommunityIcons.ttf`),
  );
  const drawings = [
    ...Object.entries(MARKER_STYLES).map(([id, style]) => [id, drawBadge(style)]),
    ...Object.entries(HATCH_STYLES).map(([id, style]) => [id, drawHatch(style)]),
    ['pin', drawPin()],
    ['headingCone', drawHeadingCone()],
  ];
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [id, svg] of drawings) {
    for (const [scale, suffix] of Object.entries(SCALE_SUFFIXES)) {
      const renderer = new Resvg(svg, {
        fitTo: { mode: 'zoom', value: Number(scale) },
        font: { fontBuffers: [iconFont] },
      });
      await writeFile(path.join(OUTPUT_DIRECTORY, `${id}${suffix}.png`), renderer.render().asPng());
    }
  }
  console.log(`Wrote ${drawings.length} images to ${OUTPUT_DIRECTORY}.`);
}

generateMarkerImages();
