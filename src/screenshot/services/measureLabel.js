import { LABEL_PADDING } from '../annotationStyles';

const MISSING_GLYPH_ID = 0;

/**
 * Returns `{ width }` for a label of `text` in the Skia `font`, or `{ error }` with the message for
 * the user if it is empty, has a character that the font lacks, or is wider than `maxWidth`.
 */
export function measureLabel(text, font, maxWidth) {
  if (text === '') return { error: 'Enter some text.' };
  const glyphIds = font.getGlyphIDs(text);
  if (glyphIds.includes(MISSING_GLYPH_ID)) {
    return { error: 'Labels can’t show emoji or some other symbols. Remove them and try again.' };
  }
  const textWidth = font.getGlyphWidths(glyphIds).reduce((sum, width) => sum + width, 0);
  const width = textWidth + 2 * LABEL_PADDING;
  return width > maxWidth ? { error: 'That’s too long to fit on the map. Shorten it.' } : { width };
}
