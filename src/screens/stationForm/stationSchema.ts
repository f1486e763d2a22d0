import Joi from 'joi';
import type { Schemas, Station } from '../../api/types';
import { createNameField } from '../../format/nameField';
import { createNumberField } from '../../format/numberField';
import { i18n } from '../../i18n/i18n';
import { COORDINATE_LIMITS, formatCoordinate, parseCoordinate, type Axis } from './coordinates';
import { findSerialError, normalizeSerial } from './gatewaySerial';

const MAX_NAME_LENGTH = 40;
const LEVEL_RANGE_M = { min: -500, max: 9000 };

export type StationInput = Schemas['StationCreation'];

/** The text of each field. An empty `timeZone` lets the server derive it from the coordinates. */
export type StationFormValues = Record<keyof StationInput, string>;

const serialField = Joi.any().custom((text: string, helpers) => {
  const serial = normalizeSerial(text);
  const error = findSerialError(serial);
  return error ? helpers.message({ custom: error }) : serial;
});

function createCoordinateField(axis: Axis) {
  return Joi.any().custom((text: string, helpers) => {
    if (text.trim() === '')
      return helpers.message({ custom: i18n.t('stationForm.location.required') });
    const limit = COORDINATE_LIMITS[axis];
    return (
      parseCoordinate(text, axis) ??
      helpers.message({ custom: i18n.t('stationForm.location.invalid', { limit }) })
    );
  });
}

const levelMaxField = createNumberField(LEVEL_RANGE_M).custom((levelMax: unknown, helpers) => {
  // A level that failed its own validation is still a string.
  const { levelMin } = helpers.state.ancestors[0];
  const isInverted =
    typeof levelMin === 'number' && typeof levelMax === 'number' && levelMax <= levelMin;
  return isInverted
    ? helpers.message({ custom: i18n.t('stationForm.plant.levelOrder') })
    : levelMax;
});

/** `station` is the one being edited; without a gateway, it may stay without one. */
export function createStationSchema(station?: Station) {
  return Joi.object<StationInput>({
    name: createNameField(MAX_NAME_LENGTH),
    gatewaySerial: station?.gatewaySerial === null ? serialField.empty('') : serialField,
    lat: createCoordinateField('lat'),
    lon: createCoordinateField('lon'),
    timeZone: Joi.string().empty(''),
    levelMin: createNumberField(LEVEL_RANGE_M),
    levelMax: levelMaxField,
    ratedKw: createNumberField({ greaterThan: 0, max: 1_000_000 }),
    netHeadM: createNumberField({ optional: true, greaterThan: 0, max: 2000 }),
    catchmentAreaKm2: createNumberField({ optional: true, greaterThan: 0, max: 1_000_000 }),
    reservoirAreaM2: createNumberField({ optional: true, greaterThan: 0, max: 10_000_000_000 }),
  });
}

export function createFormValues(station?: Station): StationFormValues {
  return {
    name: station?.name ?? '',
    gatewaySerial: station?.gatewaySerial ?? '',
    lat: station ? formatCoordinate(station.lat) : '',
    lon: station ? formatCoordinate(station.lon) : '',
    timeZone: station?.timeZone ?? '',
    levelMin: String(station?.levelMin ?? ''),
    levelMax: String(station?.levelMax ?? ''),
    ratedKw: String(station?.ratedKw ?? ''),
    netHeadM: String(station?.netHeadM ?? ''),
    catchmentAreaKm2: String(station?.catchmentAreaKm2 ?? ''),
    reservoirAreaM2: String(station?.reservoirAreaM2 ?? ''),
  };
}

/** The form may have opened on cached values, so untouched fields must not be written back. */
export function pickEditedFields(
  input: StationInput,
  dirtyFields: Partial<Record<string, boolean>>,
): Schemas['StationUpdate'] {
  return Object.fromEntries(Object.entries(input).filter(([field]) => dirtyFields[field]));
}
