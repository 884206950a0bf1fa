import { Buffer } from 'node:buffer';

import { formatLaunchQuery } from '../../dev/browser/launchOptions';
import { createMapDriver } from './createMapDriver';

function recordRequests(page) {
  const requests = [];
  page.context().on('request', (request) => {
    const url = request.url();
    if (url.startsWith(process.env.PREVIEW_URL) || !url.startsWith('http')) return;
    const [method, headers, body] = [request.method(), request.headers(), request.postData()];
    requests.push({ url, method, headers, body });
  });
  return requests;
}

/** Drives the simulated phone. The network and location setters also work before `open`. */
export function createPhoneDriver(page, servers) {
  const map = createMapDriver(page);
  const launchOptions = { config: servers.config, hasInsets: true, location: {} };
  let isOpen = false;

  async function open({ camera, shouldWaitForMap = true } = {}) {
    if (isOpen) {
      launchOptions.location = await page.evaluate(() => window.preview.location.state);
      await page.evaluate(() => window.preview.saveStorage());
    }
    await page.goto(
      `${process.env.PREVIEW_URL}/${formatLaunchQuery({ ...launchOptions, camera })}`,
    );
    await page.waitForFunction(() => window.preview?.device.records.isSplashScreenHidden, null, {
      timeout: 60000,
    });
    isOpen = true;
    if (shouldWaitForMap) await map.waitForIdle();
  }

  async function setConnected(isConnected) {
    launchOptions.isConnected = isConnected;
    const setServerFaults = (fault) =>
      [servers.fileStore, servers.mapSource].forEach((server) => server.setFault(fault));
    if (isConnected) setServerFaults(null);
    if (isOpen)
      await page.evaluate((value) => window.preview.network.setConnected(value), isConnected);
    if (!isConnected) setServerFaults({ type: 'drop' });
  }

  async function configureLocation(changes) {
    Object.assign(launchOptions.location, changes);
    if (!isOpen) return;
    await page.evaluate((state) => {
      const { location } = window.preview;
      location.configure(state);
      if (state.fix) location.setPosition(state.fix.coordinates, state.fix);
      if ('headingDeg' in state) location.setHeading(state.headingDeg);
    }, changes);
  }

  const readUri = async (uri) =>
    Buffer.from(await page.evaluate(async (url) => (await fetch(url)).bytes(), uri));
  const getRecords = () => page.evaluate(() => window.preview.device.records);

  return {
    map,
    /** Every request to an address other than the preview's own: `{ url, method, headers, body }`. */
    requests: recordRequests(page),
    open,
    /** Kills the app and opens it again. Stored data, network state and permissions remain. */
    restart: open,
    goOffline: () => setConnected(false),
    goOnline: () => setConnected(true),
    configureLocation,
    /** Sets the GPS fix, which then repeats. `null` stops the fixes. */
    setPosition: (coordinates, { accuracyM = 5 } = {}) =>
      configureLocation({ fix: coordinates && { coordinates, accuracyM, timestamp: Date.now() } }),
    setPhotoPermission: (isPhotoPermissionGranted) =>
      page.evaluate((answers) => void Object.assign(window.preview.device.answers, answers), {
        isPhotoPermissionGranted,
      }),
    setFreeBytes: (byteCount) =>
      page.evaluate((value) => window.preview.files.setFreeBytes(value), byteCount),
    /** Answers the next document picker with a file named `name` that holds `text`. */
    supplyDocument({ name, text }) {
      const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) };
      page.once('filechooser', (chooser) => chooser.setFiles(file));
    },
    getRecords,
    readSavedPhotos: async () => Promise.all((await getRecords()).savedPhotoUris.map(readUri)),
    readSharedFiles: async () =>
      Promise.all((await getRecords()).sharedFiles.map(({ uri }) => readUri(uri))),
  };
}
