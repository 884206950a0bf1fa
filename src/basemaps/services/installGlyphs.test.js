import { createTestServices } from '../../../dev/testing/createTestServices';
import { GLYPH_ASSETS } from '../glyphAssets';
import { installGlyphs } from './installGlyphs';

test('writes a file for every range of a stack', async () => {
  const { files } = createTestServices();

  await installGlyphs(files, GLYPH_ASSETS, '1.0.0');

  expect(await files.listNames('glyphs/Inter Bold')).toHaveLength(256);
});

test('an app update does not write the empty ranges again', async () => {
  const { files } = createTestServices();
  await installGlyphs(files, GLYPH_ASSETS, '1.0.0');
  const writeBytes = jest.spyOn(files, 'writeBytes');

  await installGlyphs(files, GLYPH_ASSETS, '1.1.0');

  expect(writeBytes).not.toHaveBeenCalledWith(expect.any(String), new Uint8Array(0));
});
