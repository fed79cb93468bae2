const productionConfig = require('../../metro.config');
const { createMetroConfig } = require('../createMetroConfig');

const config = createMetroConfig(__dirname);

// Inline requires change the order in which modules are evaluated, so this matches the release.
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;

module.exports = config;
