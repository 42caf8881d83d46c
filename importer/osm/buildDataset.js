import { createElevationSampler } from '../elevation/elevationSampler.js';
import { readPbfExtract } from './readPbfExtract.js';
import { openScratchFile } from './scratchFile.js';
import { createSpill } from './spill.js';
import { streamExtracts } from './streamExtracts.js';

const ELEMENTS_PER_BATCH = 8000;

async function* splitIntoBatches(elements) {
  let batch = [];
  for await (const element of elements) {
    batch.push(element);
    if (batch.length === ELEMENTS_PER_BATCH) {
      yield batch;
      batch = [];
    }
  }
  yield batch;
}

/**
 * Streams extracts through one consumer per layer, which writes its cells under `version`.
 * No cell is written before every extract has been read to its end. Activation is separate.
 *
 * @param extractPaths PBF files.
 * @param extracts further extracts, as `{ name, bounds?, elements }` with sorted elements.
 * @param elevationPaths `.hgt` or `.hgt.gz` files.
 * @param layers consumer factories by layer name.
 * @returns `{ version, extracts, layers }`, with the metadata that each consumer returned.
 */
export async function buildDataset({
  extractPaths = [],
  extracts = [],
  elevationPaths = [],
  layers,
  cellStore,
  version,
  onProgress = () => {},
}) {
  const openResources = [];
  function trackResource(resource) {
    openResources.push(resource);
    return resource;
  }
  const openFile = () => trackResource(openScratchFile());

  try {
    const sources = extracts.map(({ elements, ...extract }) => ({
      ...extract,
      batches: splitIntoBatches(elements),
    }));
    for (const path of extractPaths) sources.push(trackResource(await readPbfExtract(path)));

    const elevationSampler = createElevationSampler(elevationPaths);
    const cellWriter = cellStore.createWriter(version);
    const consumers = new Map(
      Object.entries(layers).map(([layer, createConsumer]) => [
        layer,
        createConsumer({
          ...elevationSampler,
          createSpill: () => createSpill(openFile()),
          writeCell: (key, bytes) => cellWriter.writeCell(layer, key, bytes),
        }),
      ]),
    );
    const descriptions = await streamExtracts({
      extracts: sources,
      consumers: [...consumers.values()],
      openFile,
      onProgress,
    });

    const metadata = {};
    for (const [layer, consumer] of consumers) {
      const stage = `Building ${layer}`;
      onProgress({ stage, doneCount: 0, totalCount: 1 });
      metadata[layer] = (await consumer.finish?.({ extracts: descriptions })) ?? null;
      onProgress({ stage, doneCount: 1, totalCount: 1 });
    }
    await cellWriter.close();
    return { version, extracts: descriptions, layers: metadata };
  } finally {
    for (const resource of openResources) resource.close();
  }
}
