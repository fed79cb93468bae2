const productionConfig = require('../../metro.config');
const { createMetroConfig } = require('../createMetroConfig');

const config = createMetroConfig(__dirname);

// These decide which build of a package loads and when it is evaluated, so they match the release.
config.resolver.resolverMainFields = productionConfig.resolver.resolverMainFields;
config.resolver.resolveRequest = productionConfig.resolver.resolveRequest;
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;

module.exports = config;
