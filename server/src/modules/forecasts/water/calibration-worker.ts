import { parentPort, workerData } from 'node:worker_threads';
import type { CalibrationInput } from './calibration-thread.js';
import { calibrateValidatedModel } from './validated-model.js';

const { days, catchment } = workerData as CalibrationInput;
parentPort?.postMessage(calibrateValidatedModel(days, catchment));
