export const GLYPH_DIRECTORY = 'glyphs';

const RANGE_SIZE = 256;
const RANGE_COUNT = 256;
const VERSION_PATH = `${GLYPH_DIRECTORY}/installed-version.txt`;

/**
 * Copies `glyphAssets` (`{ [stack]: { [range]: asset } }`) to files, once for each `appVersion`.
 * Every other range gets an empty file, because one missing range stops a whole tile from drawing.
 */
export async function installGlyphs(files, glyphAssets, appVersion) {
  if ((await files.exists(VERSION_PATH)) && (await files.readText(VERSION_PATH)) === appVersion) {
    return;
  }
  for (const [stack, assetsByRange] of Object.entries(glyphAssets)) {
    const storedNames = new Set(await files.listNames(`${GLYPH_DIRECTORY}/${stack}`));
    const installRange = (_, index) => {
      const range = `${index * RANGE_SIZE}-${(index + 1) * RANGE_SIZE - 1}`;
      const path = `${GLYPH_DIRECTORY}/${stack}/${range}.pbf`;
      if (range in assetsByRange) return files.copyAsset(assetsByRange[range], path);
      return storedNames.has(`${range}.pbf`) ? null : files.writeBytes(path, new Uint8Array(0));
    };
    await Promise.all(Array.from({ length: RANGE_COUNT }, installRange));
  }
  await files.writeText(VERSION_PATH, appVersion);
}
