import { joiResolver } from '@hookform/resolvers/joi';
import { useEffect } from 'react';
import { useForm, useWatch, type Resolver } from 'react-hook-form';
import { useModePreview, type ModeRequest } from '../../api/modes';
import type { Station } from '../../api/types';
import { useDebouncedValue } from '../../components/useDebouncedValue';
import {
  createFormValues,
  createModeSchema,
  getMaxTargetKw,
  parseModeForm,
  type ModeFormValues,
} from './modeSchema';

export function useModeForm(station: Station, isLive: boolean) {
  const resolver: Resolver<ModeFormValues> = (values, context, options) => {
    const schema = createModeSchema(values.mode, station);
    // joiResolver's type does not express that the schema converts strings to numbers.
    return (joiResolver(schema) as unknown as Resolver<ModeFormValues>)(values, context, options);
  };
  const form = useForm<ModeFormValues>({ defaultValues: createFormValues(station), resolver });
  const values = useWatch({ control: form.control }) as ModeFormValues;

  // Errors depend on other fields and on live faults, so every change validates the whole form.
  const maxTargetKw = getMaxTargetKw(station);
  useEffect(() => void form.trigger(), [form, values, maxTargetKw]);

  const request = parseModeForm(values, station);
  const requestJson = JSON.stringify(isLive && request?.mode !== 'manual' ? request : null);
  const debouncedJson = useDebouncedValue(requestJson);
  const preview = useModePreview(station.id, JSON.parse(debouncedJson) as ModeRequest | null);
  return {
    form,
    values,
    request,
    /** May still be that of the previous values; see `isPreviewCurrent`. */
    preview: (!preview.error && preview.data) || undefined,
    previewError: preview.error,
    isPreviewCurrent: debouncedJson === requestJson && !preview.isPlaceholderData,
  };
}

export type ModeFormState = ReturnType<typeof useModeForm>['form'];
