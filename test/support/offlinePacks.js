import { decodePack } from '@embellie/domain/offline/pack';
import { getFunctionsUrl } from './backend.js';

/** Downloads a pack and returns its `[{ name, bytes }]`. */
export async function fetchPackFiles(path) {
  const response = await fetch(`${getFunctionsUrl()}/${path}`);
  if (!response.ok) throw new Error(`HTTP ${response.status}: ${await response.text()}`);
  return decodePack(new Uint8Array(await response.arrayBuffer()));
}
