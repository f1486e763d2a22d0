/** Prints the command's result as JSON, or its error's message with exit code 1. */
export async function printResult(command: (args: string[]) => unknown): Promise<void> {
  try {
    console.log(JSON.stringify(await command(process.argv.slice(2)), null, 2));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
