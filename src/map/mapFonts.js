/** The bundled glyph stacks, as values for `text-font`. */
export const MAP_FONTS = {
  regular: ['Inter Regular'],
  bold: ['Inter Bold'],
  italic: ['Inter Italic'],
};
