const { resolver } = require('jest-expo/jest-preset');

const resolveReactNativeModule = require(resolver);

// Firestore's React Native build needs XMLHttpRequest, so tests use the SDK's Node builds.
// @firebase/auth keeps its React Native build, which stores the sign-in in AsyncStorage.
// uuid and jose are dependencies of the Admin SDK, with which tests create their data.
const NODE_BUILD_PATTERN = /^(firebase\/|@firebase\/(?!auth$)|uuid$|jose$)/;

module.exports = function resolveModule(request, options) {
  if (!NODE_BUILD_PATTERN.test(request)) return resolveReactNativeModule(request, options);
  return options.defaultResolver(request, {
    ...options,
    conditions: ['node', 'require', 'default'],
  });
};
