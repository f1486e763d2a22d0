import { joiResolver } from '@hookform/resolvers/joi';
import { useForm, type Resolver } from 'react-hook-form';
import type { Station } from '../../api/types';
import {
  createFormValues,
  createStationSchema,
  type StationFormValues,
  type StationInput,
} from './stationSchema';

type StationResolver = Resolver<StationFormValues, unknown, StationInput>;

export function useStationForm(station?: Station) {
  return useForm<StationFormValues, unknown, StationInput>({
    defaultValues: createFormValues(station),
    // joiResolver's type does not express that the schema converts strings to numbers.
    resolver: joiResolver(createStationSchema(station)) as unknown as StationResolver,
  });
}

export type StationFormState = ReturnType<typeof useStationForm>;
