import { LANDMARKS } from '../dev/sampleDistrict/landmarks';
import { convertToNztm } from '../src/geo/nztm';
import { downloadRegion } from './support/downloadRegion';
import { expect, test } from './support/fixtures';
import { openTab } from './support/openTab';
import { drawRoute, pressButton, saveRoute } from './support/routeSteps';

const POSITION = LANDMARKS.conservationLand.coordinates;
const TYPED_TEXTS = {
  search: 'whio forks',
  placeName: 'Wallow',
  placeNote: 'Stag at dawn',
  routeName: 'Bush ridge',
  helpSearch: 'paper road',
};
// Chromium adds these to every request. Cookie and Authorization are not among them.
const BROWSER_HEADER_PATTERN =
  /^(accept|accept-\w+|cache-control|connection|host|origin|pragma|referer|sec-.+|user-agent)$/;

// The whole of each path and query string, so that no URL has room for anything about the user.
const FILE_STORE_PATTERNS = [
  /^\/(manifest|news)\.json$/,
  /^\/(layers\/\w+|search)\/[\da-f]{16}\.(geo)?json$/,
  /^\/photos\/[a-z-]+\.jpg$/,
];
const PROVIDER_PATTERNS = [
  /^\/v1\/styles\/[\w-]+\.json\?exclude=hillshade&api=sample-key$/,
  /^\/v1\/sprites\/[a-z]+(@2x)?\.(json|png)$/,
  /^\/v1\/tiles\/[\w-]+\/WebMercatorQuad\/tile\.json\?api=sample-key$/,
  /^\/v1\/tiles\/[\w-]+\/WebMercatorQuad(\/\d+){3}\.\w+\?(pipeline=terrain-rgb&)?api=sample-key$/,
];

async function locateAndSaveHut({ page }) {
  await page.getByRole('button', { name: 'Locate' }).click();
  await expect(page.getByTestId('access-status-card')).toContainText('conservation land');
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill(TYPED_TEXTS.search);
  await page.getByRole('button', { name: new RegExp(`^${LANDMARKS.hut.title}, Hut`) }).click();
  await expect(page.getByRole('button', { name: /^Photo 1 of \d+$/ })).toBeVisible();
  await pressButton(page, 'Save');
  await page.getByLabel('Name').fill(TYPED_TEXTS.placeName);
  await page.getByLabel('Note').fill(TYPED_TEXTS.placeNote);
  await pressButton(page, 'Save place');
  await expect(page.getByRole('button', { name: 'Saved', exact: true })).toBeVisible();
  await pressButton(page, 'Close');
}

async function saveRouteWithProfile({ page, phone }) {
  await phone.map.moveCamera({ center: POSITION, zoom: 12.5 });
  await drawRoute({ page, phone }, [POSITION, LANDMARKS.hut.coordinates]);
  await saveRoute(page, TYPED_TEXTS.routeName);
  await expect(page.getByRole('img', { name: /^Chart of height/ })).toBeAttached();
  await pressButton(page, 'Close');
}

async function readNewsAndHelp({ page }) {
  await openTab(page, 'News');
  await expect(page.getByTestId('news-item').first()).toBeVisible();
  await openTab(page, 'Help');
  await page.getByRole('searchbox', { name: 'Search help' }).fill(TYPED_TEXTS.helpSearch);
  await page.getByRole('button', { name: /^Legal and unformed roads/ }).click();
  await expect(page.getByRole('heading', { name: 'Legal and unformed roads' })).toBeVisible();
}

function listUnexpectedUrls(server, patterns) {
  return server.requests
    .map(({ url }) => url)
    .filter((url) => !patterns.some((pattern) => pattern.test(url)));
}

function listPrivateValues() {
  const { easting, northing } = convertToNztm(POSITION);
  const degrees = POSITION.map((value) => Math.abs(value).toFixed(6).slice(0, -4));
  return [...Object.values(TYPED_TEXTS), ...degrees, `${easting}`, `${northing}`];
}

test('a full journey sends nothing about the user to anyone', async ({ page, phone, servers }) => {
  const { fileStore, mapSource } = servers;
  await phone.setPosition(POSITION);
  await phone.open();

  await locateAndSaveHut({ page });
  await saveRouteWithProfile({ page, phone });
  await downloadRegion(page, { detail: 'Overview' });
  await readNewsAndHelp({ page });

  // The browser's log shows every destination; the servers' logs show the headers as they arrived.
  const origins = new Set(phone.requests.map(({ url }) => new URL(url).origin));
  expect(origins).toEqual(new Set([fileStore.url, mapSource.url]));
  expect(phone.requests.filter(({ method, body }) => method !== 'GET' || body)).toEqual([]);
  expect(listUnexpectedUrls(fileStore, FILE_STORE_PATTERNS)).toEqual([]);
  expect(listUnexpectedUrls(mapSource, PROVIDER_PATTERNS)).toEqual([]);

  const receivedRequests = [...fileStore.requests, ...mapSource.requests];
  const headerNames = new Set(receivedRequests.flatMap(({ headers }) => Object.keys(headers)));
  expect([...headerNames].filter((name) => !BROWSER_HEADER_PATTERN.test(name))).toEqual([]);
  const receivedText = decodeURIComponent(JSON.stringify(receivedRequests));
  expect(listPrivateValues().filter((value) => receivedText.includes(value))).toEqual([]);
});
