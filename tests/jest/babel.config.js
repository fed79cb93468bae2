// Like the inline requires in metro.config.js, lazy imports load a module on its first use. So a
// test file compiles and evaluates only the part of the app that it renders.
module.exports = {
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
  overrides: [
    {
      // What these files import registers Jest hooks, which Jest refuses once a test has started.
      test: [/\.(test|benchmark)\.tsx?$/, '../support', '../../benchmarks/support'],
      presets: [['babel-preset-expo', { lazyImports: false }]],
    },
  ],
};
