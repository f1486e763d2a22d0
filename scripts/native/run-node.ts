import { execFileSync } from 'node:child_process';

/** Runs a Node script and returns its standard output. A failure throws with its standard error. */
export function runNode(scriptPath: string, args: string[]): string {
  return execFileSync(process.execPath, [scriptPath, ...args], {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}
