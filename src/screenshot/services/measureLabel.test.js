/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { readFileSync } from 'node:fs';

import { Skia } from '@shopify/react-native-skia';

import { LABEL_FONT_SIZE } from '../annotationStyles';
import { measureLabel } from './measureLabel';

const fontBytes = readFileSync(
  require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
);
const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(fontBytes));
const font = Skia.Font(typeface, LABEL_FONT_SIZE);

test('accepts every macron', () => {
  expect(measureLabel('āēīōū ĀĒĪŌŪ', font, 390)).toEqual({ width: expect.any(Number) });
});

test.each([
  ['empty text', '', /Enter some text/],
  ['a character that the font lacks', 'Deer 🦌', /emoji/],
  ['text wider than the map', 'W'.repeat(30), /too long/],
])('rejects %s', (_description, text, expectedMessage) => {
  expect(measureLabel(text, font, 390).error).toMatch(expectedMessage);
});
