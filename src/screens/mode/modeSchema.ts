import Joi from 'joi';
import type { GenerationMode, ModeRequest } from '../../api/modes';
import type { Schemas, Station, Unit } from '../../api/types';
import { createNumberField } from '../../format/numberField';
import { formatQuantity } from '../../format/quantities';
import { i18n } from '../../i18n/i18n';
import { usesLevels, usesTarget } from './modeDisplay';

export const LEVEL_FIELDS = ['stopLevelM', 'startLevelM', 'fullLevelM'] as const;

export type LevelField = (typeof LEVEL_FIELDS)[number];

/** Numbers are the text that was typed. */
export interface ModeFormValues extends Record<LevelField | 'targetKw', string> {
  mode: GenerationMode;
  unitPriority: string[];
}

type ModeInput = Pick<ModeRequest, 'mode' | 'targetKw' | 'unitPriority'> & Schemas['LevelSettings'];

export function getMaxTargetKw({ units }: Station): number {
  return units.reduce((sum, unit) => sum + (unit.state === 'fault' ? 0 : unit.ratedKw), 0);
}

/** The station's units in the order of `unitPriority`, followed by any that it lacks. */
export function orderUnits({ units }: Station, unitPriority: string[]): Unit[] {
  const orderedUnits = unitPriority.flatMap(id => units.filter(unit => unit.id === id));
  return [...new Set([...orderedUnits, ...units])];
}

/** Without a saved target, the form proposes the present output, so that a switch changes little. */
export function createFormValues(station: Station): ModeFormValues {
  const { stopLevelM, startLevelM, fullLevelM } = station.levelSettings;
  const presentKw = Math.max(0, Math.round(station.totalKw ?? 0));
  return {
    mode: station.mode,
    targetKw: String(station.targetKw ?? Math.min(presentKw, getMaxTargetKw(station))),
    unitPriority: station.unitPriority,
    stopLevelM: String(stopLevelM),
    startLevelM: String(startLevelM),
    fullLevelM: String(fullLevelM),
  };
}

/** Fields that `mode` does not use are neither checked nor sent. */
export function createModeSchema(mode: GenerationMode, station: Station) {
  return Joi.object<ModeInput>({
    mode: Joi.string(),
    unitPriority: Joi.array().items(Joi.string()),
    ...(usesTarget(mode) && { targetKw: createTargetField(getMaxTargetKw(station)) }),
    ...(usesLevels(mode) && createLevelFields(station)),
  }).prefs({ stripUnknown: true });
}

/** Null while a field is invalid. */
export function parseModeForm(values: ModeFormValues, station: Station): ModeRequest | null {
  const result = createModeSchema(values.mode, station).validate(values);
  if (result.error) return null;
  const { mode, targetKw, stopLevelM, startLevelM, fullLevelM } = result.value;
  if (mode === 'manual') return { mode };
  const levelSettings = { stopLevelM, startLevelM, fullLevelM };
  // Unedited default levels are not saved, so that they keep following the station's range.
  const hasEditedLevels =
    usesLevels(mode) &&
    LEVEL_FIELDS.some(field => levelSettings[field] !== station.levelSettings[field]);
  return {
    mode,
    targetKw,
    unitPriority: orderUnits(station, values.unitPriority).map(({ id }) => id),
    levelSettings: hasEditedLevels ? levelSettings : undefined,
  };
}

function createTargetField(maxTargetKw: number) {
  const power = formatQuantity('power', maxTargetKw);
  return createNumberField({ min: 0 }).custom((targetKw: unknown, helpers) =>
    typeof targetKw === 'number' && targetKw > maxTargetKw
      ? helpers.message({ custom: i18n.t('mode.target.aboveMaximum', { power }) })
      : targetKw,
  );
}

function createLevelFields({ levelMin, levelMax }: Station) {
  const levelField = createNumberField({ min: levelMin, max: levelMax });
  const createOrderedField = (lowerField: LevelField, allowEqual: boolean, message: string) =>
    levelField.custom((levelM: unknown, helpers) => {
      // A level that failed its own validation is not a number.
      const lowerLevelM: unknown = helpers.state.ancestors[0][lowerField];
      if (typeof levelM !== 'number' || typeof lowerLevelM !== 'number') return levelM;
      const isOrdered = allowEqual ? levelM >= lowerLevelM : levelM > lowerLevelM;
      return isOrdered ? levelM : helpers.message({ custom: message });
    });
  return {
    stopLevelM: levelField,
    startLevelM: createOrderedField('stopLevelM', false, i18n.t('mode.levels.startOrder')),
    fullLevelM: createOrderedField('startLevelM', true, i18n.t('mode.levels.fullOrder')),
  };
}
