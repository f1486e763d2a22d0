import { LEVEL_STALE_AFTER_MS } from './unit-outputs.js';

/** Bounds the work per frame when a gateway sends far more often than every 5 s. */
const MAX_SAMPLE_COUNT = 120;

/** Reused, because a typed array sorts without a comparator and is costly to allocate. */
const sortBuffer = new Float64Array(MAX_SAMPLE_COUNT);

export interface LevelSample {
  receivedAt: number;
  levelM: number;
}

/** Adds `levelM`, unless it is null, and drops the samples older than 60 s. */
export function addLevelSample(samples: LevelSample[], levelM: number | null, now: number): void {
  if (levelM !== null) samples.push({ receivedAt: now, levelM });
  const isExpired = (sample?: LevelSample) =>
    sample !== undefined && now - sample.receivedAt > LEVEL_STALE_AFTER_MS;
  while (samples.length > MAX_SAMPLE_COUNT || isExpired(samples[0])) samples.shift();
}

/** For an even count, the lower of the two middle values. */
export function getMedianLevelM(samples: LevelSample[]): number | null {
  const levelsM = sortBuffer.subarray(0, samples.length);
  samples.forEach(({ levelM }, index) => (levelsM[index] = levelM));
  return levelsM.sort()[(levelsM.length - 1) >> 1] ?? null;
}

/**
 * True when two consecutive samples, or the only one, are at or below the threshold. The median would
 * be 30 s late, and one sample among others may be a wave.
 */
export function hasReachedLevel(samples: LevelSample[], thresholdLevelM: number): boolean {
  const isLow = (sample?: LevelSample) => sample !== undefined && sample.levelM <= thresholdLevelM;
  if (samples.length === 1) return isLow(samples[0]);
  return samples.some((sample, index) => isLow(sample) && isLow(samples[index + 1]));
}
