/** Registers the TypeScript loader, which a worker thread does not inherit, and exports the worker's tasks. */
require('tsx/cjs');

const { identifyImage, listModes } = require('./worker');

module.exports = { identifyImage, listModes };
