import { LANDMARKS } from '../dev/sampleDistrict/landmarks';
import { expect, test } from './support/fixtures';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function listDrawnAccessTypes(phone) {
  const features = await phone.map.getRenderedFeatures('access-fill');
  return features.map(({ properties }) => properties.accessType);
}

test('acceptance check 2: a long press drops a pin whose coordinates can be copied', async ({
  page,
  phone,
}) => {
  const { coordinates } = LANDMARKS.noAccess;
  await phone.open({ camera: { center: coordinates, zoom: 14 } });

  await phone.map.longPress(coordinates);

  await expect.poll(() => phone.map.getRenderedFeatures('pin-marker')).toHaveLength(1);
  await expect(page.getByText('No mapped public access here')).toBeVisible();
  const decimalText = await page.getByText(/^-40\.\d{6}, 176\.\d{6}$/).innerText();
  const nztmText = await page.getByText(/^E \d{7} N \d{7}$/).innerText();

  await getButton(page, 'Copy').click();

  await expect(page.getByText('Coordinates copied')).toBeVisible();
  const { clipboardText, hapticCount } = await phone.getRecords();
  expect(clipboardText).toContain(decimalText);
  expect(clipboardText).toContain(nztmText);
  expect(hapticCount).toBe(1);
});

test('acceptance check 10: denied location shows a settings link and the map stays usable', async ({
  page,
  phone,
}) => {
  const { coordinates, title } = LANDMARKS.other;
  await phone.configureLocation({ promptAnswer: 'denied' });
  await phone.open({ camera: { center: coordinates, zoom: 14 } });

  await getButton(page, 'Locate').click();

  await expect(page.getByText('Fenceline can’t use your location')).toBeVisible();
  await getButton(page, 'Open Settings').click();
  expect((await phone.getRecords()).systemSettingsOpenCount).toBe(1);

  await expect.poll(() => listDrawnAccessTypes(phone)).toContain('other');
  await phone.map.tap(coordinates);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
});

test('the status card follows a walk off access land with no signal', async ({ page, phone }) => {
  const card = page.getByTestId('access-status-card');
  await phone.setPosition(LANDMARKS.conservationLand.coordinates);
  await phone.open();
  await expect.poll(() => listDrawnAccessTypes(phone)).toContain('easement');

  await getButton(page, 'Locate').click();
  await expect(card).toContainText('You’re on conservation land');
  await expect.poll(async () => (await phone.map.getCamera()).zoom).toBe(14);

  await phone.goOffline();
  await phone.setPosition(LANDMARKS.nearEdge.coordinates);
  await expect(card).toContainText('Too close to the edge to be sure');
  await phone.setPosition(LANDMARKS.noAccess.coordinates);
  await expect(card).toContainText('No mapped public access here');

  await card.getByRole('button').click();
  await expect(page.getByText(/can be out by up to 100 m/)).toBeVisible();
  await expect(page.getByText(/^BN37 \d{3} \d{3}$/)).toBeVisible();
});

test('a tap beside a strip at zoom 12 opens its pop-up', async ({ page, phone }) => {
  const { coordinates, title } = LANDMARKS.legalRoad;
  await phone.open({ camera: { center: coordinates, zoom: 12 } });
  await expect.poll(() => listDrawnAccessTypes(phone)).toContain('legalRoad');

  const [x, y] = await phone.map.getPagePoint(coordinates);
  await page.mouse.click(x + 6, y + 6);

  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(page.getByText('A right to pass is not permission to shoot')).toBeVisible();
  await expect(page.getByText(/^Data from \d+ \w+ \d{4}/)).toBeVisible();
});

test('a type hidden in the legend stays hidden after a restart', async ({ page, phone }) => {
  await phone.open();
  await expect.poll(() => listDrawnAccessTypes(phone)).toContain('reserve');

  await getButton(page, 'Layers').click();
  await page.getByRole('checkbox', { name: 'Reserve or park' }).click();
  await phone.restart();

  await expect.poll(() => listDrawnAccessTypes(phone)).toContain('easement');
  expect(await listDrawnAccessTypes(phone)).not.toContain('reserve');
});
