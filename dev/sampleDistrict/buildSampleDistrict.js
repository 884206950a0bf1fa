// Writes the sample district to the directory in the first argument. Run by prepareSampleDistrict.
import fs from 'node:fs';
import { createBasemapLayers } from './createBasemapLayers';
import { createTerrain } from './createTerrain';
import { getDistrictPaths } from './prepareSampleDistrict';
import { writeSampleStore } from './writeSampleStore';

async function buildSampleDistrict(outputDirectory) {
  const paths = getDistrictPaths(outputDirectory);
  const terrain = createTerrain();
  fs.writeFileSync(paths.elevationPath, terrain.elevations);
  fs.writeFileSync(paths.shadePath, terrain.shades);
  fs.writeFileSync(paths.basemapPath, JSON.stringify(createBasemapLayers(terrain)));
  await writeSampleStore(outputDirectory, paths.storeDirectory);
}

buildSampleDistrict(process.argv[2]);
