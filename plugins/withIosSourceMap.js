const { withXcodeProject } = require('expo/config-plugins');

const SOURCE_MAP_PATH = '$(DERIVED_FILE_DIR)/main.jsbundle.map';

/**
 * Makes Xcode's Release build write a source map, as Gradle does by default. Without one, Hermes
 * keeps its debug information in the bytecode, which is then about 20% larger.
 */
module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (xcodeConfig) => {
    xcodeConfig.modResults.addBuildProperty('SOURCEMAP_FILE', `"${SOURCE_MAP_PATH}"`, 'Release');
    return xcodeConfig;
  });
};
