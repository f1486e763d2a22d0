import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { transformSync } from '@babel/core';
import workletsPackage from 'react-native-worklets/package.json' with { type: 'json' };
import type { Plugin } from 'vite';

const WORKLET_SOURCE = /['"]worklet['"]|react-native-(reanimated|gesture-handler|worklets)/;
const CACHE_DIRECTORY = join(tmpdir(), `headrace-worklets-${workletsPackage.version}`);

function transformWorklets(code: string, filename: string): string {
  const result = transformSync(code, {
    filename,
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return result?.code ?? code;
}

/** Babel takes most of an uncached build's time, almost all of it on unchanged libraries. */
function transformWithCache(code: string, filename: string): string {
  const hash = createHash('sha256').update(relative('.', filename)).update(code).digest('hex');
  const cachePath = join(CACHE_DIRECTORY, hash);
  if (!existsSync(cachePath)) {
    // The rename keeps a concurrent build from reading a partial file.
    const temporaryPath = join(CACHE_DIRECTORY, randomUUID());
    writeFileSync(temporaryPath, transformWorklets(code, filename));
    renameSync(temporaryPath, cachePath);
  }
  return readFileSync(cachePath, 'utf8');
}

/** Runs the worklets Babel plugin. Without it, animations and gestures silently do nothing. */
export function createWorkletsPlugin(): Plugin {
  mkdirSync(CACHE_DIRECTORY, { recursive: true, mode: 0o700 });
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: [/\.tsx?$/, /node_modules\/react-native-(?!web\/).*\.js$/],
        code: WORKLET_SOURCE,
      },
      handler: (code, filename) => ({ code: transformWithCache(code, filename), map: null }),
    },
  };
}
