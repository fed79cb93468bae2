const { createMetroConfig } = require('./createMetroConfig');

const config = createMetroConfig(__dirname);

// obscenity's ES module wrapper works only under Node. This selects its CommonJS build, which
// phones get through the package's "react-native" export condition.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const isESMImport = context.isESMImport && moduleName !== 'obscenity';
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
};

module.exports = config;
