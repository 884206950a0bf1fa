import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { publishFileStore } from '../../publisher/publishFileStore';

/** Returns helpers that run the publisher on files in a new temporary directory. */
export function createPublisherWorkspace() {
  const inputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'fenceline-publisher-'));
  const outputDirectory = path.join(inputDirectory, 'store');
  const readOutput = (url) => JSON.parse(fs.readFileSync(path.join(outputDirectory, url)));

  /** Writes text or bytes as given, and any other `content` as JSON. */
  function writeInput(name, content) {
    const isRaw = typeof content === 'string' || ArrayBuffer.isView(content);
    fs.writeFileSync(path.join(inputDirectory, name), isRaw ? content : JSON.stringify(content));
  }

  /** Publishes one layer. Returns its manifest entry, layer file features, partitions and reports. */
  async function publishLayer(layer, { now, ...config } = {}) {
    const { manifest, reports } = await publishFileStore({
      config: { layers: [layer], ...config },
      inputDirectory,
      outputDirectory,
      now,
    });
    const [entry] = manifest.layers;
    const partitions = entry.partitionIndexUrl
      ? readOutput(entry.partitionIndexUrl).partitions
      : [];
    return { entry, features: readOutput(entry.url).features, partitions, reports };
  }

  return {
    writeInput,
    writeFeatures: (name, features) => writeInput(name, { type: 'FeatureCollection', features }),
    publishLayer,
    readOutput,
    hasOutput: (url) => fs.existsSync(path.join(outputDirectory, url)),
    listOutputFiles: () => fs.readdirSync(outputDirectory, { recursive: true }).sort(),
    removeOutput: () => fs.rmSync(outputDirectory, { recursive: true }),
    remove: () => fs.rmSync(inputDirectory, { recursive: true }),
  };
}
