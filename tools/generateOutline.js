// Writes assets/new-zealand-outline.json from Natural Earth (public domain).
import fs from 'node:fs';
import path from 'node:path';
import { feature } from 'topojson-client';
import countries from 'world-atlas/countries-10m.json';

const OUTPUT_PATH = path.join(__dirname, '..', 'assets', 'new-zealand-outline.json');
const NEW_ZEALAND_ISO_CODE = '554';
// Excludes Tokelau and the Kermadec Islands.
const MAX_LATITUDE = -34;

const country = countries.objects.countries.geometries.find(
  ({ id }) => id === NEW_ZEALAND_ISO_CODE,
);
const roundPosition = (position) => position.map((degrees) => Number(degrees.toFixed(3)));
// TopoJSON winds exterior rings clockwise; GeoJSON expects counterclockwise.
const coordinates = feature(countries, country)
  .geometry.coordinates.filter(([exteriorRing]) => exteriorRing[0][1] < MAX_LATITUDE)
  .map((polygon) => polygon.map((ring) => ring.map(roundPosition).reverse()));

const geometry = { type: 'MultiPolygon', coordinates };
fs.writeFileSync(OUTPUT_PATH, JSON.stringify({ type: 'Feature', properties: {}, geometry }));
