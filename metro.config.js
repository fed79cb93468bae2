const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// React Native's own defaults. Babel's import transform compiles to less bytecode than Expo's, and
// inline requires evaluate a module on first use instead of at start-up.
// Do not turn on EXPO_UNSTABLE_TREE_SHAKING: it removes setAccessToken from @rnmapbox/maps, and
// the app then crashes at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

// Without "module", @hookform/resolvers/zod resolves to its CommonJS build, which adds a second
// copy of react-hook-form to the bundle.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

// libphonenumber-js publishes a smaller build for ES6 engines. domain cannot import it by name,
// because it has no CommonJS entry, which Jest and tsx need.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const isPhoneNumberLibrary = moduleName === 'libphonenumber-js/min';
  const resolvedName = isPhoneNumberLibrary ? 'libphonenumber-js/min/es6' : moduleName;
  return context.resolveRequest(context, resolvedName, platform);
};

module.exports = config;
