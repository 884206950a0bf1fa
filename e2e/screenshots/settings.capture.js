import { test } from '../support/fixtures';

test('settings', async ({ page, phone, captureScreen }) => {
  const pressButton = (name) => page.getByRole('button', { name }).first().click();
  await phone.open();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen('settings');
  await pressButton('Data attributions');
  await captureScreen('settings-attributions');
  await pressButton('Back');
  await pressButton('Open-source licences');
  await captureScreen('settings-licences');
  await pressButton('@gorhom/bottom-sheet');
  await captureScreen('settings-licence');
});
