import { createFileStoreClient } from './createFileStoreClient';

function createClient(fetch) {
  return createFileStoreClient({ fetch, config: { fileStoreUrl: 'https://files.test/store' } });
}

test.each(['layers/huts.json', 'https://files.test/store/layers/huts.json'])(
  'resolves %s inside the store',
  async (url) => {
    const fetch = jest.fn(async () => new Response('{"title":"Ōroua"}'));

    expect(await createClient(fetch).fetchJson(url)).toEqual({ title: 'Ōroua' });
    expect(fetch.mock.lastCall[0]).toBe('https://files.test/store/layers/huts.json');
  },
);

test.each(['https://other.test/a.json', '//other.test/a.json', '../a.json', 'file:///a.json'])(
  'does not request %s',
  async (url) => {
    const fetch = jest.fn();

    await expect(createClient(fetch).fetchJson(url)).rejects.toThrow('outside the file store');
    expect(fetch).not.toHaveBeenCalled();
  },
);
