// Renders the sample district in each basemap style to assets/basemaps. Needs Chromium.
import path from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { convertToCoordinates } from '../dev/sampleDistrict/projection';
import { startStandInServers } from '../dev/servers/startStandInServers';
import { findChromium } from '../e2e/support/findChromium';
import { BASEMAPS } from '../src/basemaps/basemapCatalogue';

const ASSET_DIRECTORY = path.join(__dirname, '..', 'assets');
const LIBRARY_DIRECTORY = path.dirname(require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'));
const VIEWPORT = { width: 200, height: 150 };
const PIXEL_RATIO = 1.6;
const CAMERA = { center: convertToCoordinates([-0.05, -0.25]), zoom: 11 };
const PAGE = '<body style="margin: 0; height: 100vh">';

/** Serves the page, maplibre-gl and the bundled glyphs on the map provider's origin. */
async function routePageFiles(context) {
  await context.route('**/page.html', (route) =>
    route.fulfill({ contentType: 'text/html', body: PAGE }),
  );
  await context.route(/\.mjs\b/, (route) => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({ path: path.join(LIBRARY_DIRECTORY, pathname) });
  });
  await context.route('**/fonts/**', (route) => {
    const [, styleName, start, end] = route
      .request()
      .url()
      .match(/(Regular|Bold|Italic)\/(\d+)-(\d+)/);
    const fileName = `inter_${styleName.toLowerCase()}_${start}_${end}.pbf`;
    return route.fulfill({ path: path.join(ASSET_DIRECTORY, 'glyphs', fileName) });
  });
}

async function renderStyle(page, styleUrl) {
  await page.goto(new URL('/page.html', styleUrl).href);
  const style = await (await fetch(styleUrl)).json();
  // The frame would cut through a peak's label.
  style.layers = style.layers.filter(({ id }) => id !== 'peak-labels');
  const options = { ...CAMERA, style, attributionControl: false, fadeDuration: 0 };
  await page.evaluate(`import('/maplibre-gl.mjs').then(async ({ Map }) => {
    await new Map({ container: document.body, ...${JSON.stringify(options)} }).once('idle');
  })`);
  return page.screenshot();
}

async function generateBasemapThumbnails() {
  const servers = await startStandInServers();
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: VIEWPORT, deviceScaleFactor: PIXEL_RATIO });
    await routePageFiles(page.context());
    for (const { id, stylePath } of BASEMAPS) {
      const styleUrl = new URL(`${servers.config.mapProviderUrl}/${stylePath}`);
      styleUrl.searchParams.set('api', servers.config.mapProviderKey);
      await sharp(await renderStyle(page, styleUrl.href))
        .png({ palette: true, colours: 128 })
        .toFile(path.join(ASSET_DIRECTORY, 'basemaps', `${id}.png`));
    }
  } finally {
    await browser.close();
    await servers.stop();
  }
}

generateBasemapThumbnails();
