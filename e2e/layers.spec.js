import { INITIAL_CAMERA, LANDMARKS } from '../dev/sampleDistrict/landmarks';
import { expect, test } from './support/fixtures';

const THUMB_WIDTH = 20;

const getTitle = (feature) => feature.properties.title;
const openLayersPanel = (page) => page.getByRole('button', { name: 'Layers', exact: true }).click();

async function dragOpacitySlider(page, phone, fromFraction, toFraction) {
  const slider = page.getByRole('slider', { name: 'Opacity' });
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  const getPoint = (fraction) => [
    x + THUMB_WIDTH / 2 + (width - THUMB_WIDTH) * fraction,
    y + height / 2,
  ];
  await phone.map.dragPoint(getPoint(fromFraction), getPoint(toFraction));
}

test('acceptance check 9: an opacity of 80% survives a restart', async ({ page, phone }) => {
  const getOpacity = () => phone.map.getPaintProperty('access-fill', 'fill-opacity');
  await phone.open();
  await openLayersPanel(page);

  await dragOpacitySlider(page, phone, 0.4, 0.8);
  await expect.poll(getOpacity).toBe(0.8);
  await phone.restart();

  await openLayersPanel(page);
  await expect(page.getByText('80%', { exact: true })).toBeVisible();
  expect(await getOpacity()).toBe(0.8);
});

test('says that detail is missing offline, and fetches it on reconnection', async ({
  page,
  phone,
}) => {
  const { center } = INITIAL_CAMERA;
  const notice = page.getByText('Access land not fully downloaded');
  await phone.open({ camera: { center, zoom: 5 } });
  await expect(page.getByText('Simplified. Some areas lack data.')).toBeVisible();
  await phone.goOffline();

  await phone.map.moveCamera({ center, zoom: 13 });
  await expect(notice).toBeVisible();
  await phone.goOnline();

  await expect(notice).toBeHidden();
  await expect
    .poll(async () => (await phone.map.getRenderedFeatures('access-fill')).map(getTitle))
    .toContain(LANDMARKS.reserve.title);
});
