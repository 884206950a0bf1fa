import fs from 'node:fs';
import path from 'node:path';

import { MAX_FILE_BYTE_COUNT, MAX_ITEM_COUNT, MAX_TRACK_POINT_COUNT } from './importLimits';
import { parseImportFile } from './parseImportFile';

const FIRST_POINT = '<trkpt lat="-39.8" lon="176.1"/>';
const SECOND_POINT = '<trkpt lat="-39.9" lon="176.2"/>';
const LINE = [
  [176.1, -39.8],
  [176.2, -39.9],
];

function parseContent(content, options) {
  const bytes = new Uint8Array(Buffer.from(content));
  const document = { name: 'Trip.gpx', byteCount: bytes.length, readBytes: async () => bytes };
  return parseImportFile(document, options);
}

function parseFixture(fileName) {
  return parseContent(fs.readFileSync(path.join(__dirname, '../fixtures', fileName)));
}

function createTrackGpx({ name = 'Ridge', points = FIRST_POINT + SECOND_POINT } = {}) {
  return `<gpx><trk><name>${name}</name><trkseg>${points}</trkseg></trk></gpx>`;
}

function createKml(geometry) {
  return `<kml><Placemark><name>Block</name>${geometry}</Placemark></kml>`;
}

describe('files from other apps', () => {
  test('keeps the segments of a Garmin track separate', async () => {
    const { routes } = await parseFixture('garmin.gpx');

    expect(routes[1].lines.map((line) => line[0])).toEqual([
      [176.15, -39.81],
      [176.16, -39.85],
    ]);
  });

  test('follows the calculated path of a Garmin route', async () => {
    const { routes } = await parseFixture('garmin.gpx');

    expect(routes[0].lines[0][1]).toEqual([176.19, -39.801]);
  });

  test('reads the name, symbol and comment of a Garmin waypoint', async () => {
    const { waypoints } = await parseFixture('garmin.gpx');

    expect(waypoints).toMatchObject([
      { name: 'Pōhue camp', icon: 'tent', note: 'Flat, near water' },
    ]);
  });

  test('reads a Strava track with heart rate extensions', async () => {
    const { routes } = await parseFixture('strava.gpx');

    expect(routes).toMatchObject([{ name: 'Morning Hike & swim', lines: [{ length: 2 }] }]);
  });

  test('reads the CDATA text of a Gaia file', async () => {
    const { waypoints } = await parseFixture('gaia.gpx');

    expect(waypoints).toMatchObject([{ name: 'Café & car', note: 'Gate <locked> at dusk' }]);
  });

  test('reads the lines, polygons and tracks of a Google Earth file', async () => {
    const { routes } = await parseFixture('googleEarth.kml');

    expect(routes.map(({ name, closed, lines }) => [name, closed, lines.length])).toEqual([
      ['Spur', false, 1],
      ['Block', true, 1],
      ['Recorded', false, 2],
    ]);
  });

  test('converts an HTML description to text', async () => {
    const { waypoints } = await parseFixture('googleEarth.kml');

    expect(waypoints[0].note).toBe('Six bunks\nWood & water');
  });

  test('omits the scripts and styles of an HTML description', async () => {
    const html = '<style>td {}</style>Six bunks<script>changeImage()</script>';
    const point = '<Point><coordinates>176.1,-39.8</coordinates></Point>';

    const { waypoints } = await parseContent(
      createKml(`<description><![CDATA[${html}]]></description>${point}`),
    );

    expect(waypoints[0].note).toBe('Six bunks');
  });
});

describe('encodings and spellings', () => {
  const text = createTrackGpx({ name: 'Café' });

  test.each([
    ['UTF-8 with a byte order mark', `\uFEFF${text}`],
    ['UTF-16 LE', Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['UTF-16 BE', Buffer.from(`\uFEFF${text}`, 'utf16le').swap16()],
    ['windows-1252', Buffer.from(`<?xml version="1.0" encoding="windows-1252"?>${text}`, 'latin1')],
    ['UTF-8 declared as UTF-16', `<?xml version="1.0" encoding="utf-16"?>${text}`],
    ['a blank line before the declaration', `\r\n<?xml version="1.0"?>\r\n${text}`],
    ['namespace prefixes', text.replace(/<(\/?)/g, '<$1g:')],
    ['decimal commas', text.replace(/(\d)\.(\d)/g, '$1,$2')],
    ['trailing NUL padding', `${text}\0\0\0`],
  ])('reads %s', async (_, content) => {
    const { routes } = await parseContent(content);

    expect(routes).toMatchObject([{ name: 'Café', lines: [LINE] }]);
  });

  test('reads an unescaped ampersand', async () => {
    const { routes } = await parseContent(createTrackGpx({ name: 'Up & down' }));

    expect(routes[0].name).toBe('Up & down');
  });

  test('reads KML tuples that have spaces after their commas', async () => {
    const coordinates = '<coordinates>176.1, -39.8, 0 176.2, -39.9, 0</coordinates>';
    const { routes } = await parseContent(createKml(`<LineString>${coordinates}</LineString>`));

    expect(routes[0].lines).toEqual([LINE]);
  });

  test('reads KML tuples that span two chunks', async () => {
    const coordinates = `<coordinates>${'176.1, -39.8,0\n176.2,-39.9 '.repeat(5000)}</coordinates>`;
    const { routes } = await parseContent(createKml(`<LineString>${coordinates}</LineString>`));

    expect(routes[0].lines).toEqual([Array(5000).fill(LINE).flat()]);
  });

  test('decodes characters that span two chunks', async () => {
    const note = 'ō'.repeat(1999);
    const waypoint = `<wpt lat="-39" lon="176"><desc>${note}</desc></wpt>`;
    const { waypoints } = await parseContent(`<gpx>${waypoint.repeat(30)}</gpx>`);

    expect(waypoints.map((item) => item.note)).toEqual(Array(30).fill(note));
  });
});

describe('incomplete items', () => {
  test('names an unnamed track after the file', async () => {
    const { routes } = await parseContent(createTrackGpx({ name: ' ' }));

    expect(routes[0].name).toBe('Trip');
  });

  test('truncates a name to 60 characters', async () => {
    const { routes } = await parseContent(createTrackGpx({ name: 'a'.repeat(80) }));

    expect(routes[0].name).toBe(`${'a'.repeat(59)}…`);
  });

  test.each(['lat="" lon="176"', 'lat="0" lon="0"', 'lat="176" lon="-39"', 'lat="39S" lon="176"'])(
    'skips and counts a point with %s',
    async (attributes) => {
      const points = `${FIRST_POINT}<trkpt ${attributes}/>${SECOND_POINT}`;

      expect(await parseContent(createTrackGpx({ points }))).toMatchObject({
        routes: [{ lines: [LINE] }],
        skippedPointCount: 1,
      });
    },
  );

  test('skips and counts a track of one point', async () => {
    const text = `<gpx><wpt lat="-39" lon="176"/><trk><trkseg>${FIRST_POINT}</trkseg></trk></gpx>`;

    expect(await parseContent(text)).toMatchObject({ routes: [], skippedItemCount: 1 });
  });

  test('does not close a polygon with a hole, whose area would be wrong', async () => {
    const ring =
      '<LinearRing><coordinates>176,-39 177,-39 177,-40 176,-39</coordinates></LinearRing>';
    const { routes } = await parseContent(createKml(`<Polygon>${ring}${ring}</Polygon>`));

    expect(routes[0].closed).toBe(false);
  });
});

describe('refused files', () => {
  const waypoint = '<wpt lat="-39" lon="176"/>';

  test.each([
    ['unsupported', 'CSV', 'name,lat,lon\nHut,-39,176'],
    ['unsupported', 'HTML', '<!doctype html><html><body>Sign in</body></html>'],
    ['archive', 'a KMZ', 'PK\u0003\u0004doc.kml'],
    ['malformed', 'a truncated file', createTrackGpx().slice(0, -20)],
    ['empty', 'zero bytes', ''],
    ['empty', 'GPX without items', '<gpx></gpx>'],
    ['tooManyItems', 'too many waypoints', `<gpx>${waypoint.repeat(MAX_ITEM_COUNT + 1)}</gpx>`],
  ])('rejects with code %s for %s', async (code, _, content) => {
    await expect(parseContent(content)).rejects.toMatchObject({ code });
  });

  test('rejects a track whose export would be too big to import', async () => {
    const coordinates = `<coordinates>${'1,2 '.repeat(MAX_TRACK_POINT_COUNT + 1)}</coordinates>`;
    const text = createKml(`<LineString>${coordinates}</LineString>`);

    await expect(parseContent(text)).rejects.toMatchObject({ code: 'tooManyPoints' });
  });

  test('rejects a file over 25 MB without reading it', async () => {
    const document = { name: 'a.gpx', byteCount: MAX_FILE_BYTE_COUNT + 1, readBytes: jest.fn() };

    await expect(parseImportFile(document)).rejects.toMatchObject({ code: 'tooLarge' });
    expect(document.readBytes).not.toHaveBeenCalled();
  });
});

describe('long files', () => {
  const text = createTrackGpx({ points: FIRST_POINT.repeat(3000) });

  test('reports increasing progress that ends at 1', async () => {
    const fractions = [];

    await parseContent(text, { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions).toEqual([expect.closeTo(0.34), expect.closeTo(0.68), 1]);
  });

  test('stops when the signal aborts', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(parseContent(text, options)).rejects.toThrow('aborted at byte 0');
  });
});
