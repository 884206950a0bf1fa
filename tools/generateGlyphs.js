// Writes the map's glyph ranges to assets/glyphs.
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import fontnik from 'fontnik';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets', 'glyphs');
const FONT_MODULES = {
  regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  bold: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  italic: '@expo-google-fonts/inter/400Regular_Italic/Inter_400Regular_Italic.ttf',
};
// Basic Latin, Latin Extended (macrons) and General Punctuation.
const RANGE_STARTS = [0, 256, 8192];

const renderRange = promisify(fontnik.range);

async function generateGlyphs() {
  await fs.mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [styleName, fontModule] of Object.entries(FONT_MODULES)) {
    const font = await fs.readFile(require.resolve(fontModule));
    for (const start of RANGE_STARTS) {
      const end = start + 255;
      // Android resource names allow only lower-case letters, digits and underscores.
      const fileName = `inter_${styleName}_${start}_${end}.pbf`;
      const glyphs = await renderRange({ font, start, end });
      await fs.writeFile(path.join(OUTPUT_DIRECTORY, fileName), glyphs);
    }
  }
  await fs.copyFile(
    require.resolve('@expo-google-fonts/inter/LICENSE_FONT'),
    path.join(OUTPUT_DIRECTORY, 'LICENSE.txt'),
  );
}

generateGlyphs();
