const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The map's glyph ranges in assets/glyphs.
config.resolver.assetExts.push('pbf');

module.exports = config;
