import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { parseFlowFile } from '../replay/flow-file.js';
import { simulateClosedLoop, type SimulationResult } from './closed-loop.js';
import { createAutoLevelPolicy, createOnOffPolicy } from './policies.js';
import { SIMULATION_DESIGN } from './simulation-design.js';

const USAGE =
  'Usage: npm run simulate:modes -- FILE --from YYYY-MM-DD --to YYYY-MM-DD [--flow-scale N]';

function formatResult(result: SimulationResult) {
  return {
    ...result,
    energyKwh: Math.round(result.energyKwh),
    spillM3: Math.round(result.spillM3),
    lowestLevelM: Number(result.lowestLevelM.toFixed(2)),
  };
}

function runSimulation(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      from: { type: 'string' },
      to: { type: 'string' },
      'flow-scale': { type: 'string', default: '1' },
    },
  });
  const [filePath] = positionals;
  const flowScale = Number(values['flow-scale']);
  if (!filePath || !values.from || !values.to || !(flowScale > 0)) throw new Error(USAGE);
  const days = parseFlowFile(readFileSync(filePath, 'utf8'), values.from, values.to).map(day => ({
    ...day,
    flowM3s: day.flowM3s * flowScale,
  }));

  const design = SIMULATION_DESIGN;
  const autoLevel = simulateClosedLoop(design, days, createAutoLevelPolicy(design));
  const onOff = simulateClosedLoop(design, days, createOnOffPolicy(design));
  console.table({ auto_level: formatResult(autoLevel), on_off: formatResult(onOff) });
  if (autoLevel.belowMinimumS + autoLevel.minimumTimeViolationCount + autoLevel.idleSpillS > 0) {
    throw new Error('Expected belowMinimumS, minimumTimeViolationCount and idleSpillS to be 0');
  }
}

try {
  runSimulation();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
