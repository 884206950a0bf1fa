import { describeRegion } from './describeRegion';

const NEW_REGION = { byteCount: 46e6, basemapId: 'topographic', completedAt: null };
const STORED_REGION = { ...NEW_REGION, completedAt: '2027-01-06T12:00:00' };
const DAMAGED_REGION = { ...STORED_REGION, hasMissingFiles: true };
const TRANSFER_TEXT = '18 of 46 MB · Topographic';

test.each([
  ['queued', NEW_REGION, {}, TRANSFER_TEXT, 'Waiting to start'],
  ['downloading', NEW_REGION, {}, TRANSFER_TEXT, 'Downloading 39%'],
  ['downloading', NEW_REGION, { isOnline: false }, TRANSFER_TEXT, 'Paused at 39% · No signal'],
  [
    'downloading',
    NEW_REGION,
    { isRateLimited: true },
    TRANSFER_TEXT,
    'Downloading 39% · Service is busy',
  ],
  ['complete', STORED_REGION, {}, '46 MB · 6 Jan 2027', 'Ready offline'],
  ['updating', STORED_REGION, {}, '46 MB · Still works offline', 'Updating 39%'],
  ['updating', DAMAGED_REGION, {}, 'Some files are missing', 'Repairing 39%'],
  ['failed', NEW_REGION, {}, 'Stopped at 39%', 'The map service isn’t answering'],
  [
    'failed',
    STORED_REGION,
    {},
    'Update stopped · Still works offline',
    'The map service isn’t answering',
  ],
  ['failed', DAMAGED_REGION, {}, 'Needs repair', 'The map service isn’t answering'],
])('describes a region in state %s (case %#)', (state, region, conditions, detail, status) => {
  const description = describeRegion(
    { ...region, state, failureReason: 'providerUnavailable' },
    { progress: 0.39, isOnline: true, ...conditions },
  );

  expect(description).toMatchObject({ detail, status });
});
