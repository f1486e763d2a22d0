import { runAdminCommand } from './admin-commands.js';
import { parseConfig } from './config.js';
import { printResult } from './print-result.js';

await printResult(args => runAdminCommand(parseConfig(process.env), args));
