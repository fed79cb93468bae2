const { transformSync } = require('esbuild');

/** Compiles server and domain code as the functions build does, but to CommonJS for Jest. */
module.exports = {
  process(sourceText, sourcePath) {
    return transformSync(sourceText, {
      loader: sourcePath.endsWith('x') ? 'tsx' : 'ts',
      format: 'cjs',
      jsx: 'automatic',
      target: 'node20',
      supported: { 'dynamic-import': false },
      sourcefile: sourcePath,
      sourcemap: true,
    });
  },
};
