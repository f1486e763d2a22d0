import { readFileSync } from 'node:fs';
import { parse } from 'node:path';
import { parseArgs } from 'node:util';
import { parseDevSettings } from '../settings.js';
import { parseFlowFile } from './flow-file.js';
import type { ReplayReport } from './start-replay.js';

const USAGE = 'Usage: npm run replay -- FILE --from YYYY-MM-DD --to YYYY-MM-DD [--name NAME]';

/** Adding 0 turns -0 into 0. */
const roundValue = (value: number, digitCount: number) => Number(value.toFixed(digitCount)) + 0;

async function runReplay(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { from: { type: 'string' }, to: { type: 'string' }, name: { type: 'string' } },
  });
  const [filePath] = positionals;
  if (!filePath || !values.from || !values.to) throw new Error(USAGE);
  const days = parseFlowFile(readFileSync(filePath, 'utf8'), values.from, values.to);
  const name = values.name ?? `Replay of ${parse(filePath).name}`.slice(0, 40);

  const url = `http://127.0.0.1:${parseDevSettings(process.env).controlPort}/replays`;
  const response = await fetch(url, { method: 'POST', body: JSON.stringify({ name, days }) }).catch(
    (cause: unknown) => {
      throw new Error(`No answer from ${url}. Start the dev server first.`, { cause });
    },
  );
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${await response.text()}`);

  const report = (await response.json()) as ReplayReport;
  console.log(`"${name}" is running live: station ${report.stationId}, gateway ${report.serial}`);
  console.table(
    report.days.map(({ date, serverKwh, meterKwh, complete }, index) => ({
      date,
      flowM3s: days[index]?.flowM3s,
      serverKwh: serverKwh === null ? null : roundValue(serverKwh, 2),
      meterKwh: roundValue(meterKwh, 2),
      differencePct:
        serverKwh === null || meterKwh === 0
          ? null
          : roundValue(100 * (serverKwh / meterKwh - 1), 4),
      complete,
    })),
  );
}

await runReplay().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
