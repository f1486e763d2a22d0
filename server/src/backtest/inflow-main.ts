import { runCommand } from './run-command.js';
import { runInflowBacktest } from './inflow-backtest.js';

runCommand(runInflowBacktest);
