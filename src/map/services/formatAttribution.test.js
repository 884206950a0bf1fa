import { formatAttribution } from './formatAttribution';

test('names each body once, without markup', () => {
  const credits = ['<a href="x">© LINZ</a>', 'Department of Conservation; Te Araroa Trust', 'DOC'];

  expect(formatAttribution(credits)).toBe('© LINZ, DOC, Te Araroa Trust');
});
