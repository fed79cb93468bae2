import type { BuildOptions } from 'esbuild';
import functionsPackage from '../package.json';

/** Workspaces are TypeScript source, so they are bundled. These load from node_modules. */
export const EXTERNAL_PACKAGES = Object.keys(functionsPackage.dependencies).filter(
  (name) => !name.startsWith('@fresh-sheet/'),
);

/** Describes a CommonJS bundle of `entryPath` at `bundlePath`, with a source map beside it. */
export function getBundleOptions(entryPath: string, bundlePath: string): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: bundlePath,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: EXTERNAL_PACKAGES,
    sourcemap: true,
    logLevel: 'silent',
  };
}
