import fs from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { STORE_ORIGIN_PLACEHOLDER } from '../servers/createFileStore';
import { createRandom, sampleNoise } from './shapes';

const [WIDTH, HEIGHT] = [780, 480];
// Each lists the colours of the upper sky, the horizon, three ridges and the ground.
const PALETTES = {
  day: ['#6FB1E4', '#E4F1F6', '#9DB8CE', '#5F8F88', '#2F6048', '#8DAA55'],
  dusk: ['#4C5C96', '#F8C793', '#A783A0', '#64608A', '#2E4452', '#9A8F52'],
};
const TREE_COLORS = ['#1F4A36', '#2A5A3C', '#376B43'];
const drawShape = (fill, pathData) => `<path fill="${fill}" d="${pathData}"/>`;
const drawHut = (wallColor) => [
  drawShape('#00000030', 'M280 398H560L610 420H310Z'),
  drawShape('#77736C', 'M478 240h24v80h-24Z'),
  drawShape(wallColor, 'M280 400V325L340 268L400 325H550V400Z'),
  drawShape('#00000028', 'M400 325H550V400H400Z'),
  drawShape('#D5D9DC', 'M340 262H500L564 328H402L340 272L274 332L268 326Z'),
  drawShape('#3B2A20', 'M324 400V338h34v62Z'),
  drawShape('#FFE39A', 'M424 346h40v28h-40ZM486 346h40v28h-40Z'),
];
const SUBJECTS = {
  'red-hut': drawHut('#B8442F'),
  'orange-hut': drawHut('#E58A2B'),
  tent: [
    drawShape('#7DB6D6', 'M0 322H780V352Q420 392 0 356Z'),
    drawShape('#D9A400', 'M330 330L470 338L540 424L410 436Z'),
    drawShape('#F6C928', 'M250 430L330 330L410 436Z'),
    drawShape('#5A4410', 'M306 432L330 356L356 434Z'),
  ],
  river: [
    drawShape('#CFCBBA', 'M400 322Q240 350 350 384T90 480H640Q660 400 490 372T460 322Z'),
    drawShape('#4F9FC4', 'M418 322Q280 350 390 384T190 480H550Q600 410 455 376T446 322Z'),
    drawShape('#FFFFFF80', 'M380 430h90v4h-90ZM420 404h56v3h-56ZM310 458h110v4H310Z'),
  ],
  lake: [
    drawShape('#5FA3C9', 'M0 322H780V430Q400 490 0 440Z'),
    drawShape('#FFFFFF60', 'M180 346h170v3H180ZM440 366h200v3H440ZM240 392h90v4h-90Z'),
    drawShape('#8A6844', 'M300 480L388 390H428L440 480Z'),
  ],
  track: [
    drawShape('#D9C79A', 'M420 322Q320 350 400 384T270 480H420Q530 410 440 378T432 322Z'),
    drawShape('#6B4E32', 'M540 350h12v104h-12Z'),
    drawShape('#FF7A1A', 'M546 344l20 38h-40Z'),
  ],
};

function drawRidge(color, baseY, amplitude, seed) {
  const points = Array.from({ length: WIDTH / 10 + 1 }, (_, index) => {
    const height = 1 - Math.abs(sampleNoise(index / 42, seed)) + sampleNoise(index / 7, seed) / 12;
    return `${index * 10} ${baseY - amplitude * height}`;
  });
  return drawShape(color, `M0 ${HEIGHT}L${points.join('L')}V${HEIGHT}Z`);
}

function drawTrees(random) {
  return Array.from({ length: 150 }, (_, index) => {
    const x = random() * WIDTH;
    const radius = 9 + random() * 9 + (Math.abs(x - WIDTH / 2) / 80) ** 2;
    const color = TREE_COLORS[Math.floor(index / 50)];
    return `<circle cx="${x}" cy="${316 + index / 14 - radius * random()}" r="${radius}" fill="${color}"/>`;
  });
}

function drawPhoto(subject, [skyColor, horizonColor, ...landColors], seed) {
  const random = createRandom(seed * 104729);
  const ridges = [0, 1, 2].map((index) =>
    drawRidge(landColors[index], 230 + 42 * index, 140 - 36 * index, seed * 3 + index),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="0.5">
      <stop stop-color="${skyColor}"/><stop offset="1" stop-color="${horizonColor}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <circle cx="${120 + random() * 540}" cy="92" r="34" fill="#FFF6D8"/>
    ${[...ridges, ...drawTrees(random)].join('')}
    ${drawShape(landColors[3], `M0 322H${WIDTH}V${HEIGHT}H0Z`)}${subject.join('')}</svg>`;
}

/** Returns the photo properties of a feature; a name is `<subject>-<palette>`. */
export function describePhotos(...photoNames) {
  return {
    photoUrls: photoNames.map((name) => `${STORE_ORIGIN_PLACEHOLDER}/photos/${name}.jpg`),
    photoCredits: photoNames.map(() => 'Sample illustration'),
  };
}

/** Writes every subject in every palette to `storeDirectory`/photos. */
export async function writePhotos(storeDirectory) {
  const photoDirectory = path.join(storeDirectory, 'photos');
  await fs.mkdir(photoDirectory, { recursive: true });
  const writes = Object.entries(SUBJECTS).flatMap(([subjectName, subject], subjectIndex) =>
    Object.entries(PALETTES).map(([paletteName, palette], paletteIndex) => {
      const svg = drawPhoto(subject, palette, 1 + subjectIndex * 2 + paletteIndex);
      const filePath = path.join(photoDirectory, `${subjectName}-${paletteName}.jpg`);
      return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toFile(filePath);
    }),
  );
  await Promise.all(writes);
}
