import { once } from 'node:events';
import { createServer } from 'node:http';

import { createTestServices, restartTestServices } from './createTestServices';

test('a restart keeps committed rows and drops an open transaction', async () => {
  const services = createTestServices();
  const connection = await services.sqlite.openDatabase('a.db');
  await connection.execAsync('PRAGMA journal_mode = WAL; CREATE TABLE t (n)');
  await connection.runAsync('INSERT INTO t VALUES (?)', [1]);
  await connection.execAsync('BEGIN; INSERT INTO t VALUES (2)');

  const nextConnection = await restartTestServices(services).sqlite.openDatabase('a.db');

  expect(await nextConnection.getAllAsync('SELECT n FROM t')).toEqual([{ n: 1 }]);
});

test('a write beyond the free space rejects with DISK_FULL', async () => {
  const { files } = createTestServices();
  files.setFreeBytes(2);

  await expect(files.writeText('a.txt', 'abc')).rejects.toMatchObject({ code: 'DISK_FULL' });
});

test('disconnecting fails a request in flight', async () => {
  const { fetch, network } = createTestServices();
  const server = createServer(() => network.setConnected(false)).listen(0, '127.0.0.1');
  await once(server, 'listening');

  await expect(fetch(`http://127.0.0.1:${server.address().port}`)).rejects.toThrow(
    'Network request failed',
  );

  server.close();
});
