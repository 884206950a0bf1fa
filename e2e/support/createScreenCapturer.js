import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const LAYOUT_SETTLE_MS = 700;
const STANDARD_VIEWPORT = { width: 390, height: 844 };
const STANDARD_VARIANT = { viewport: STANDARD_VIEWPORT, colorScheme: 'light', fontScale: 1 };
const VARIANTS = {
  light: STANDARD_VARIANT,
  dark: { ...STANDARD_VARIANT, colorScheme: 'dark' },
  narrow: { ...STANDARD_VARIANT, viewport: { width: 320, height: 640 } },
  'large-text': { ...STANDARD_VARIANT, fontScale: 2 },
};

async function applyVariant(page, { viewport, colorScheme, fontScale }) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate((scale) => window.preview.setFontScale(scale), fontScale);
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
}

/**
 * Returns `captureScreen(name)`, which writes `screenshots/<name>.<variant>.png` for each variant.
 * `SCREENSHOT_VARIANTS` selects some of them, for example `light,dark`.
 */
export function createScreenCapturer(page) {
  const variantNames = process.env.SCREENSHOT_VARIANTS?.split(',') ?? Object.keys(VARIANTS);
  return async function captureScreen(name) {
    for (const variantName of variantNames) {
      await applyVariant(page, VARIANTS[variantName]);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${variantName}.png`) });
    }
    await applyVariant(page, STANDARD_VARIANT);
  };
}
