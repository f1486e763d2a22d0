import { printResult } from '../print-result.js';
import { runTemperatureBacktest } from './temperature-backtest.js';

await printResult(runTemperatureBacktest);
