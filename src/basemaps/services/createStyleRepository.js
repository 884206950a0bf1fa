import { SPRITE_SUFFIXES } from './createProviderClient';

const getStylePath = (basemapId) => `basemaps/${basemapId}/style.json`;

/** Returns the path of a basemap's stored sprite, without the suffix that the map appends. */
export const getSpritePath = (basemapId) => `basemaps/${basemapId}/sprite`;

/** Keeps a copy of each basemap's style and sprite, since the provider forbids HTTP caching. */
export function createStyleRepository(files, providerClient) {
  /** Returns the stored style, or `null` when it or any of its sprite files is missing or corrupt. */
  async function readStyle(basemapId) {
    try {
      const style = providerClient.parseStyle(await files.readText(getStylePath(basemapId)));
      const spritePaths = style.sprite
        ? SPRITE_SUFFIXES.map((suffix) => getSpritePath(basemapId) + suffix)
        : [];
      const spriteResults = await Promise.all(spritePaths.map((path) => files.exists(path)));
      return spriteResults.every(Boolean) ? style : null;
    } catch {
      return null;
    }
  }

  /** Fetches the style of `basemap`, stores it if it changed, and returns `{ style, hasChanged }`. */
  async function refreshStyle(basemap, options) {
    const style = await providerClient.fetchStyle(basemap.stylePath, options);
    if (JSON.stringify(style) === JSON.stringify(await readStyle(basemap.id))) {
      return { style, hasChanged: false };
    }
    const spriteFiles = style.sprite
      ? await providerClient.fetchSpriteFiles(style.sprite, options)
      : [];
    for (const { suffix, bytes } of spriteFiles) {
      await files.writeBytes(getSpritePath(basemap.id) + suffix, bytes);
    }
    await files.writeText(getStylePath(basemap.id), providerClient.serializeStyle(style));
    return { style, hasChanged: true };
  }

  return { readStyle, refreshStyle };
}
