/** A worker thread that renders media assets by key. It registers the TypeScript loader, which it does not inherit. */
require('tsx/cjs');

const { workerData } = require('piscina');
const { createContentSource } = require('../content/contentSource');
const { listMediaAssets } = require('../media/listMediaAssets');

const assets = listMediaAssets(
  createContentSource(workerData.contentDirectory),
);
const assetsByKey = new Map(assets.map(asset => [asset.key, asset]));

module.exports = function renderAsset(mediaKey) {
  if (!assetsByKey.has(mediaKey)) {
    throw new Error(
      `mediaKey "${mediaKey}" is unknown; the content changed during publishing`,
    );
  }
  return assetsByKey.get(mediaKey).render();
};
