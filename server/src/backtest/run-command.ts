/** Prints the result as JSON, or the error's message with exit code 1. */
export function runCommand(command: (args: string[]) => unknown): void {
  try {
    console.log(JSON.stringify(command(process.argv.slice(2)), null, 2));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
