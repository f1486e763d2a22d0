import { runCommand } from './run-command.js';
import { runTemperatureBacktest } from './temperature-backtest.js';

runCommand(runTemperatureBacktest);
