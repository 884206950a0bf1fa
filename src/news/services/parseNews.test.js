import * as fc from 'fast-check';

import {
  createMutationArbitrary,
  FUZZ_OPTIONS,
  parseOrReject,
} from '../../../dev/testing/fuzzParser';
import { parseNews } from './parseNews';

const ITEM = {
  id: 'slip',
  kind: 'alert',
  title: 'Road closed',
  body: 'A slip blocks the road.',
  url: 'https://example.org/slip',
  publishedAt: '2027-01-09T00:00:00.000Z',
};

test('converts publishedAt to UTC, so that text order is time order', () => {
  const [item] = parseNews({ items: [{ ...ITEM, publishedAt: '2027-01-09T13:00:00+13:00' }] });

  expect(item).toEqual(ITEM);
});

test('drops an invalid item and keeps the others', () => {
  expect(parseNews({ items: [{ ...ITEM, publishedAt: 'today' }, ITEM] })).toEqual([ITEM]);
});

test('rejects a file whose items are all invalid', () => {
  expect(() => parseNews({ items: [{}] })).toThrow('None of the 1 items of news.json is valid.');
});

test('any mutation of the file is rejected or yields items that are safe to show', () =>
  fc.assert(
    fc.asyncProperty(createMutationArbitrary({ items: [ITEM] }), async (content) => {
      for (const item of (await parseOrReject(() => parseNews(content))) ?? []) {
        expect(item).toEqual({
          id: expect.any(String),
          kind: expect.any(String),
          title: expect.stringMatching(/\S/),
          body: expect.any(String),
          url: item.url && expect.stringMatching(/^https?:\/\//i),
          publishedAt: new Date(item.publishedAt).toISOString(),
        });
      }
    }),
    FUZZ_OPTIONS,
  ));
