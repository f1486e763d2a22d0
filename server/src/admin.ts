import { runAdminCommand } from './admin-commands.js';
import { parseConfig } from './config.js';

try {
  const result = await runAdminCommand(parseConfig(process.env), process.argv.slice(2));
  console.log(JSON.stringify(result, null, 2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
