import mapshaper from 'mapshaper';

/** Runs mapshaper `commands` on in-memory `inputs` and returns the resulting GeoJSON features. */
export async function runMapshaper(commands, inputs) {
  const outputCommand = '-o output.json format=geojson geojson-type=FeatureCollection ndjson';
  const outputs = await mapshaper.applyCommands(`${commands} ${outputCommand}`, inputs);
  return String(outputs['output.json'])
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
}
