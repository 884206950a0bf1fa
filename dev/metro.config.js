const { copyFileSync, mkdirSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// The browser loads these by URL, so they are served from `public/` instead of bundled.
const VENDOR_FILES = [
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'maplibre-gl/dist/maplibre-gl-worker.mjs',
  'sql.js/dist/sql-wasm-browser.wasm',
];
const vendorDirectory = path.join(__dirname, 'public', 'vendor');
mkdirSync(vendorDirectory, { recursive: true });
for (const file of VENDOR_FILES) {
  copyFileSync(require.resolve(file), path.join(vendorDirectory, path.basename(file)));
}

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('pbf');

module.exports = config;
