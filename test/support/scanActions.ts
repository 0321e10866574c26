/** Steps of the scan flow, for Jest tests. */
import { mockHttp, pressButton, renderApp } from './renderApp';

export function createCandidate(scientificName, confidence) {
  return {
    scientificName,
    name: scientificName,
    confidence,
    reason: `Check ${scientificName}.`,
  };
}

export async function startGalleryScan(device) {
  const activeDevice = await renderApp('/identify', device);
  await pressButton('Photo from gallery');
  await pressButton('Print');
  return activeDevice;
}

export function scanWithCandidates(candidates, device) {
  mockHttp.onPost().reply(200, candidates);
  return startGalleryScan(device);
}
