// Checks what can be checked of the phone builds without either platform's SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkBundle } from './check-bundle';
import { checkCodegen } from './check-codegen';
import { checkConfiguration } from './check-configuration';

const outputDirectory = mkdtempSync(join(tmpdir(), 'headrace-native-'));
try {
  console.log(checkConfiguration());
  console.log(checkCodegen(outputDirectory));
  console.log(checkBundle('android', outputDirectory));
  console.log(checkBundle('ios', outputDirectory));
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
