import { searchHelp } from './searchHelp';

// Model-labelled questions, written before the articles and the ranking.
const QUESTIONS = [
  ['can i walk on a paper road', 'legal-roads'],
  ['what is the queens chain', 'rivers-and-coast'],
  ['can I carry my gun', 'firearms-and-dogs'],
  ['no reception', 'before-you-go'],
  ['what does purple mean', 'access-colours'],
  ['farmer told me to leave', 'blocked-or-challenged'],
  ['locked gate', 'blocked-or-challenged'],
  ['do i need a permit to shoot deer', 'hunting-permits'],
  ['trout license', 'fishing-licences'],
  ['can I take my dog', 'firearms-and-dogs'],
  ['im lost and hurt', 'emergency'],
  ['download stuck', 'download-stopped'],
  ['how do I save maps for offline', 'download-a-region'],
  ['phone is full', 'update-and-storage'],
  ['is the fence on the boundary', 'boundary-accuracy'],
  ['maori land', 'private-and-maori-land'],
  ['how to read a grid reference', 'coordinates'],
  ['do you track me', 'privacy'],
  ['how old is the data', 'data-sources'],
  ['how far is it', 'measure-a-route'],
  ['import from garmin', 'import-export'],
  ['satelite view', 'basemaps'],
  ['send my location to a mate', 'drop-a-pin'],
  ['blue dot not showing', 'your-location'],
  ['how steep is the track', 'elevation-profile'],
  ['should i shut the gate', 'outdoor-access-code'],
  ['what is an esplanade strip', 'reserves-and-easements'],
  ['can I go on the beach', 'rivers-and-coast'],
  ['mark where I parked the ute', 'saved-places'],
  ['how many bunks', 'huts-and-tracks'],
];

const listTopIds = (query, count) =>
  searchHelp(query)
    .slice(0, count)
    .map(({ id }) => id);

test('ranks the right article in the top three for at least 27 of 30 questions', () => {
  const missedQuestions = QUESTIONS.filter(([query, id]) => !listTopIds(query, 3).includes(id));

  expect(missedQuestions.slice(3)).toEqual([]);
});

test.each([
  ['a prefix', 'espla', 'reserves-and-easements'],
  ['a typo', 'emergancy', 'emergency'],
  ['a missing macron', 'taupo', 'fishing-licences'],
  ['a curly apostrophe', 'Queen’s Chain', 'rivers-and-coast'],
  ['a synonym', 'gun', 'firearms-and-dogs'],
  ['an injury in a sentence', 'my mate broke his leg', 'emergency'],
])('handles %s', (_, query, expectedId) => {
  expect(listTopIds(query, 1)).toEqual([expectedId]);
});

test('highlights the matched word in the excerpt', () => {
  const [{ excerpt }] = searchHelp('taupo');

  expect(excerpt.filter(({ isMatch }) => isMatch).map(({ text }) => text)).toContain('Taupō');
});

test.each(['', '   ', 'zzqqxx'])('returns nothing for %j', (query) => {
  expect(searchHelp(query)).toEqual([]);
});
