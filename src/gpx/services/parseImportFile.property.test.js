import fs from 'node:fs';
import path from 'node:path';

import * as fc from 'fast-check';

import { FUZZ_OPTIONS } from '../../../dev/testing/fuzzParser';
import { parseImportFile } from './parseImportFile';

const FRAGMENTS = [
  '',
  '<',
  '>',
  '"',
  '&',
  '&#0;',
  '<!--',
  '<![CDATA[',
  '</trk>',
  '<wpt>',
  '999',
  '-',
];

const isPosition = (position) =>
  position.length === 2 && Math.abs(position[0]) <= 180 && Math.abs(position[1]) <= 90;

/** Returns an arbitrary of `text` with one short range replaced. */
function createEditArbitrary(text) {
  const replacementArbitrary = fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string());
  return fc
    .tuple(fc.noBias(fc.nat(text.length)), fc.nat(40), replacementArbitrary)
    .map(
      ([start, length, inserted]) => text.slice(0, start) + inserted + text.slice(start + length),
    );
}

async function parseOrRefuse(text) {
  const bytes = new Uint8Array(Buffer.from(text));
  try {
    return await parseImportFile({ name: 'a', byteCount: bytes.length, readBytes: () => bytes });
  } catch (error) {
    if (error.name !== 'ImportError') throw error;
    return { routes: [], waypoints: [] };
  }
}

test.each(['garmin.gpx', 'googleEarth.kml'])(
  'any edit of %s is refused or yields items that can be saved',
  (fileName) => {
    const validText = fs.readFileSync(path.join(__dirname, '../fixtures', fileName), 'utf8');
    const property = fc.asyncProperty(createEditArbitrary(validText), async (text) => {
      const { routes, waypoints } = await parseOrRefuse(text);

      const lines = routes.flatMap((route) => route.lines);
      const positions = [...lines.flat(), ...waypoints.map((waypoint) => waypoint.coordinates)];
      expect(lines.filter((line) => line.length < 2)).toEqual([]);
      expect(positions.filter((position) => !isPosition(position))).toEqual([]);
      expect([...routes, ...waypoints].filter(({ name }) => !/^.{1,60}$/u.test(name))).toEqual([]);
    });

    return fc.assert(property, FUZZ_OPTIONS);
  },
);
