import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runNode } from './run-node';

/** Runs React Native's codegen for both platforms and returns a summary line. */
export function checkCodegen(outputDirectory: string): string {
  const codegenDirectory = join(outputDirectory, 'codegen');
  runNode('node_modules/react-native/scripts/generate-codegen-artifacts.js', [
    ...['--path', '.', '--targetPlatform', 'all', '--outputPath', codegenDirectory],
  ]);
  const filePaths = readdirSync(codegenDirectory, { recursive: true, encoding: 'utf8' });
  const providersPath = filePaths.find(filePath => filePath.endsWith('RCTModuleProviders.mm'));
  assert.ok(providersPath, 'Codegen wrote no RCTModuleProviders.mm');
  // RNDatePickerManager is not a module provider, and registering it as one crashes the app at launch.
  assert.ok(
    !readFileSync(join(codegenDirectory, providersPath), 'utf8').includes('RNDatePickerManager'),
    'RCTModuleProviders.mm registers RNDatePickerManager; apply patches/ with npm ci',
  );
  return `codegen: ${filePaths.length} paths generated`;
}
