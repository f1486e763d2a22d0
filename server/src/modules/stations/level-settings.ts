export interface LevelSettings {
  stopLevelM: number;
  startLevelM: number;
  fullLevelM: number;
}

interface LevelRange {
  levelMin: number;
  levelMax: number;
}

export function areLevelSettingsValid(levels: LevelSettings, range: LevelRange): boolean {
  const { stopLevelM, startLevelM, fullLevelM } = levels;
  return (
    range.levelMin <= stopLevelM &&
    stopLevelM < startLevelM &&
    startLevelM <= fullLevelM &&
    fullLevelM <= range.levelMax
  );
}

/** The owner's levels while they fit the station's range, otherwise 20, 40 and 80 % of it. */
export function resolveLevelSettings(
  station: LevelRange & { levelSettings: LevelSettings | null },
): LevelSettings {
  const { levelMin, levelMax, levelSettings } = station;
  if (levelSettings && areLevelSettingsValid(levelSettings, station)) return levelSettings;
  const getLevelM = (fraction: number) =>
    Number((levelMin + fraction * (levelMax - levelMin)).toFixed(4));
  return { stopLevelM: getLevelM(0.2), startLevelM: getLevelM(0.4), fullLevelM: getLevelM(0.8) };
}
