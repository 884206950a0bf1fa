// Bundled glyph files by font stack and Unicode range. `npm run generate:glyphs` writes them.
export const GLYPH_ASSETS = {
  'Inter Regular': {
    '0-255': require('../../assets/glyphs/inter_regular_0_255.pbf'),
    '256-511': require('../../assets/glyphs/inter_regular_256_511.pbf'),
    '8192-8447': require('../../assets/glyphs/inter_regular_8192_8447.pbf'),
  },
  'Inter Bold': {
    '0-255': require('../../assets/glyphs/inter_bold_0_255.pbf'),
    '256-511': require('../../assets/glyphs/inter_bold_256_511.pbf'),
    '8192-8447': require('../../assets/glyphs/inter_bold_8192_8447.pbf'),
  },
  'Inter Italic': {
    '0-255': require('../../assets/glyphs/inter_italic_0_255.pbf'),
    '256-511': require('../../assets/glyphs/inter_italic_256_511.pbf'),
    '8192-8447': require('../../assets/glyphs/inter_italic_8192_8447.pbf'),
  },
};
