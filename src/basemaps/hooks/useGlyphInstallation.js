import { useEffect, useState } from 'react';

import { useApp } from '../../app/useApp';
import { GLYPH_ASSETS } from '../glyphAssets';
import { installGlyphs } from '../services/installGlyphs';

/** Installs the bundled glyphs and returns whether that has ended, so that a map may mount. */
export function useGlyphInstallation() {
  const { files, device } = useApp().services;
  const [hasEnded, setHasEnded] = useState(false);
  useEffect(() => {
    installGlyphs(files, GLYPH_ASSETS, device.appVersion)
      .catch((error) => console.warn(`installGlyphs failed: ${error.message}`))
      .then(() => setHasEnded(true));
  }, [files, device]);
  return hasEnded;
}
