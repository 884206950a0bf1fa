import { chooseDataNotice } from './chooseDataNotice';

const PREFERENCES = {
  enabled: { publicAccess: true, tracks: true },
  accessOpacity: 0.4,
  hiddenAccessTypes: [],
};
const COMPLETE = { publicAccess: 'complete', tracks: 'complete' };

test('says nothing about a complete, unfiltered view', () => {
  expect(chooseDataNotice(COMPLETE, PREFERENCES)).toBeNull();
});

test.each([
  ['loading', 'Loading access land…'],
  ['notStored', 'Access land isn’t on this phone yet'],
  ['partlyStored', 'Access land not fully downloaded'],
  ['storedAtCenter', 'Access land may be missing outside your saved area'],
  ['notListed', 'Access land isn’t available just now'],
  ['notCovered', 'No access data for this area'],
  ['partlyCovered', 'Access data is incomplete here'],
  ['generalisedWithGaps', 'Simplified. Some areas lack data.'],
  ['generalised', 'Simplified. Zoom in for detail.'],
])('explains access land that is %s', (publicAccess, expectedMessage) => {
  expect(chooseDataNotice({ publicAccess }, PREFERENCES).message).toBe(expectedMessage);
});

test.each([
  { enabled: { publicAccess: false } },
  { accessOpacity: 0 },
  { hiddenAccessTypes: ['legalRoad'] },
])('offers to show the land that %j hides', (changes) => {
  expect(chooseDataNotice(COMPLETE, { ...PREFERENCES, ...changes }).action).toBe('show');
});

test('puts missing data before a filter', () => {
  const preferences = { ...PREFERENCES, hiddenAccessTypes: ['legalRoad'] };

  expect(chooseDataNotice({ publicAccess: 'partlyStored' }, preferences).action).toBe('retry');
});

test('names another layer that is incomplete', () => {
  const notice = chooseDataNotice({ ...COMPLETE, tracks: 'partlyStored' }, PREFERENCES);

  expect(notice.message).toBe('Tracks not fully downloaded');
});

test('does not call a layer incomplete where it is stored', () => {
  const notice = chooseDataNotice({ ...COMPLETE, tracks: 'storedAtCenter' }, PREFERENCES);

  expect(notice.message).toBe('Tracks may be missing outside your saved area');
});
