import { createTerrainTile } from '../../../dev/testing/createTerrainTile';
import { convertFromTilePosition } from '../../geo/tiles';
import { readHeights } from './readHeights';

const [TILE_X, TILE_Y] = [4050, 2545];
const getPixelCoordinates = (x, y) =>
  convertFromTilePosition([TILE_X + x / 256, TILE_Y + y / 256], 12);

test('interpolates between pixel centres', async () => {
  const fetchTile = () => createTerrainTile((column, row) => column * 10 + row);

  const [heightM] = await readHeights([getPixelCoordinates(10.75, 20)], { fetchTile });

  expect(heightM).toBeCloseTo(102.5 + 19.5, 3);
});

test('interpolates across a tile boundary', async () => {
  const fetchTile = ({ x }) => createTerrainTile(() => (x === TILE_X ? 200 : 100));

  const [heightM] = await readHeights([getPixelCoordinates(0, 100)], { fetchTile });

  expect(heightM).toBeCloseTo(150, 3);
});

test('returns null where the terrain is transparent', async () => {
  const fetchTile = () => createTerrainTile(() => null);

  expect(await readHeights([getPixelCoordinates(9, 9)], { fetchTile })).toEqual([null]);
});

test('rejects a tile that is not a PNG', async () => {
  const fetchTile = async () => new TextEncoder().encode('<html>Sign in</html>');

  await expect(readHeights([getPixelCoordinates(9, 9)], { fetchTile })).rejects.toThrow(
    'Terrain tile 12/4050/2545 is not a 256 px PNG.',
  );
});

test('rejects a truncated tile', async () => {
  const bytes = await createTerrainTile((column, row) => (column * row) % 977);
  const fetchTile = async () => bytes.subarray(0, bytes.length / 2);

  await expect(readHeights([getPixelCoordinates(9, 250)], { fetchTile })).rejects.toThrow('PNG');
});
