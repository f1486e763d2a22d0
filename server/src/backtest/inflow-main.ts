import { printResult } from '../print-result.js';
import { runInflowBacktest } from './inflow-backtest.js';

await printResult(runInflowBacktest);
