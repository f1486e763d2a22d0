import { joiResolver } from '@hookform/resolvers/joi';
import { useForm } from 'react-hook-form';
import type { Station } from '../../api/types';
import {
  createFormValues,
  createStationSchema,
  type StationFormValues,
  type StationInput,
} from './stationSchema';

export function useStationForm(station?: Station) {
  return useForm<StationFormValues, unknown, StationInput>({
    defaultValues: createFormValues(station),
    resolver: joiResolver(createStationSchema(station)),
  });
}

export type StationFormState = ReturnType<typeof useStationForm>;
