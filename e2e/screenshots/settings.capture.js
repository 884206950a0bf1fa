import { LANDMARKS } from '../../dev/sampleDistrict/landmarks';
import { test } from '../support/fixtures';
import { openTab } from '../support/openTab';
import { openPopUp } from '../support/popUps';

test('settings', async ({ page, phone, captureScreen }) => {
  const pressButton = (name) => page.getByRole('button', { name }).first().click();
  await phone.open();
  await openPopUp(page, phone, LANDMARKS.hut);
  await openTab(page, 'Settings');
  await captureScreen('settings');
  await pressButton('Clear photo cache');
  await captureScreen('settings-clear-photos');
  await pressButton('Cancel');
  await pressButton('Data attributions');
  await captureScreen('settings-attributions');
  await pressButton('Back');
  await pressButton('Open-source licences');
  await captureScreen('settings-licences');
  await pressButton('@gorhom/bottom-sheet');
  await captureScreen('settings-licence');
});
