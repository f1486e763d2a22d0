import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { runNode } from './run-node';

const MAX_BYTECODE_BYTES = 7_000_000;
const FORBIDDEN_MODULE =
  /^(dev|test|server|scripts)\/|node_modules\/(react-native-web|react-dom)\//;
const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Builds the release bundle, compiles it to Hermes bytecode and returns a summary line. */
export function checkBundle(platform: 'android' | 'ios', outputDirectory: string): string {
  const bundlePath = join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runNode('node_modules/react-native/cli.js', [
    'bundle',
    ...['--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
  ]);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const modulePaths = sources.map(source => relative('.', source).split(sep).join('/'));
  assert.ok(modulePaths.includes('src/App.tsx'), `The ${platform} bundle lacks src/App.tsx`);
  const forbiddenPaths = modulePaths.filter(modulePath => FORBIDDEN_MODULE.test(modulePath));
  assert.deepEqual(forbiddenPaths, [], `The ${platform} bundle contains development modules`);

  const byteCount = compileBytecode(bundlePath);
  assert.ok(
    byteCount <= MAX_BYTECODE_BYTES,
    `The ${platform} bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
  );
  return `${platform}: ${modulePaths.length} modules, ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`;
}

function compileBytecode(bundlePath: string): number {
  const compiler = HERMESC_BY_HOST[process.platform];
  assert.ok(compiler, `hermes-compiler has no binary for ${process.platform}`);
  const bytecodePath = `${bundlePath}.hbc`;
  // The flags of the Gradle plugin's release build, which moves debug information to a source map.
  execFileSync(`node_modules/hermes-compiler/hermesc/${compiler}`, [
    '-w',
    '-O',
    '-output-source-map',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}
