import { LANDMARKS } from '../../dev/sampleDistrict/landmarks';
import { expect, test } from '../support/fixtures';
import { drawRoute, pressButton, saveRoute } from '../support/routeSteps';

// Runs in the page. While `window.isDatabaseFailing` is true, every database call rejects.
function installDatabaseFault(isInitiallyFailing) {
  window.isDatabaseFailing = isInitiallyFailing;
  const addFault = (database) =>
    new Proxy(database, {
      get: (target, name) =>
        window.isDatabaseFailing && name.endsWith('Async')
          ? () => Promise.reject(new Error('disk I/O error'))
          : target[name],
    });
  Object.defineProperty(window, 'preview', {
    configurable: true,
    set(preview) {
      const { openDatabase } = preview.sqlite;
      preview.sqlite.openDatabase = (name) => openDatabase(name).then(addFault);
      Object.defineProperty(window, 'preview', { value: preview });
    },
  });
}

const failDatabase = (page) =>
  page.evaluate(() => {
    window.isDatabaseFailing = true;
  });

test('start failure', async ({ page, phone, captureScreen }) => {
  await page.addInitScript(installDatabaseFault, true);
  await phone.open({ shouldWaitForMap: false });
  await expect(page.getByText('Fenceline couldn’t start')).toBeVisible();
  await captureScreen('failure-start');
});

test('render error', async ({ page, phone, captureScreen }) => {
  await phone.open();
  await page.evaluate(() => {
    // The fixture fails a test on a logged error, and this one is deliberate.
    console.error = () => {};
    window.preview.map.MapView = () => {
      throw new Error('MapView failed to render');
    };
  });
  await phone.goOffline();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen('failure-render');
});

test('routes and places on a failing database', async ({ page, phone, captureScreen }) => {
  await page.addInitScript(installDatabaseFault, false);
  await phone.open();
  const { hut, noAccess } = LANDMARKS;
  await drawRoute({ page, phone }, [hut.coordinates, noAccess.coordinates]);
  await saveRoute(page, 'Ridge');
  await pressButton(page, 'Close');
  await phone.restart();
  await failDatabase(page);

  await phone.map.longPress(noAccess.coordinates);
  await captureScreen('failure-pin');
  await pressButton(page, 'Save');
  await page.getByLabel('Name').fill('Car');
  await pressButton(page, 'Save place');
  await captureScreen('failure-place-save');
  await phone.restart();
  await pressButton(page, 'Routes and saved places');
  await failDatabase(page);
  await page.getByRole('button', { name: /^Ridge/ }).click();
  await captureScreen('failure-route');
});
