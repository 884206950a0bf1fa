// Writes the app icon, Android adaptive icon and splash image to assets/.
import path from 'node:path';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');
const ICON_SIZE = 1024;
const COLORS = { sky: '#0B3B2A', farHill: '#0E6B41', nearHill: '#12995A', sun: '#F2C200' };
// [x, y of the base, height], from the nearest post to the farthest.
const POSTS = [
  [250, 862, 540],
  [500, 712, 400],
  [684, 602, 296],
  [818, 524, 220],
];
const WIRE_HEIGHT_RATIOS = [0.3, 0.53, 0.76];

function drawPost([x, baseY, height]) {
  const width = height * 0.17;
  const bevelHeight = width * 0.4;
  return `<path d="M${x - width / 2} ${baseY}v${bevelHeight - height}l${width} ${-bevelHeight}V${baseY - bevelHeight}Z"
    fill="#fff" stroke="#fff" stroke-width="18"/>`;
}

function drawWire(heightRatio) {
  const points = POSTS.map(([x, baseY, height]) => [x, baseY - height * heightRatio]);
  return `<polyline points="${points.join(' ')}" fill="none" stroke="#fff" stroke-width="17"/>`;
}

/** Draws a fence that climbs a hill. The land extends past the icon for adaptive icon masks. */
function drawScene() {
  return `<rect x="-512" y="-512" width="2048" height="2048" fill="${COLORS.sky}"/>
    <circle cx="392" cy="190" r="76" fill="${COLORS.sun}"/>
    <path d="M-512 760L-60 560L90 640L760 190L1000 380L1536 200V1536H-512Z"
      fill="${COLORS.farHill}"/>
    <path d="M-512 1240L790 512Q1050 370 1536 380V1536H-512Z" fill="${COLORS.nearHill}"/>
    <g stroke-linejoin="round">
      ${WIRE_HEIGHT_RATIOS.map(drawWire).join('')}${POSTS.map(drawPost).join('')}
    </g>`;
}

function renderSvg(content, margin = 0) {
  const viewSize = ICON_SIZE + 2 * margin;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIZE}" height="${ICON_SIZE}"
      viewBox="${-margin} ${-margin} ${viewSize} ${viewSize}">${content}</svg>`),
  );
}

async function generateIcons() {
  const scene = drawScene();
  const roundedScene = `<clipPath id="corners"><rect width="1024" height="1024" rx="230"/></clipPath>
    <g clip-path="url(#corners)">${scene}</g>`;
  // The App Store rejects an icon with an alpha channel.
  await renderSvg(scene).removeAlpha().toFile(path.join(OUTPUT_DIRECTORY, 'icon.png'));
  // Android masks an adaptive icon, and its splash image, to the central two thirds.
  await renderSvg(scene, 290).toFile(path.join(OUTPUT_DIRECTORY, 'adaptive-icon.png'));
  await renderSvg(roundedScene, 170).toFile(path.join(OUTPUT_DIRECTORY, 'splash-icon.png'));
}

generateIcons();
