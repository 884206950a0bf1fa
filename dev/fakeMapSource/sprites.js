import sharp from 'sharp';

const ICON_SIZE = 12;

export function createSpriteIndex(pixelRatio) {
  const size = ICON_SIZE * pixelRatio;
  return { peak: { x: 0, y: 0, width: size, height: size, pixelRatio } };
}

export function renderSpriteImage(pixelRatio) {
  const size = ICON_SIZE * pixelRatio;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="0 0 12 12"><path d="M6 1.5L11 10.5H1Z" fill="#4A4034" stroke="#fff"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
