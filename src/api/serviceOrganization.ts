import { useMutation } from '@tanstack/react-query';
import { api } from './client';
import { storeSavedStation } from './stations';

export function useChangeServiceOrganization(stationId: string) {
  return useMutation({
    mutationFn: (serviceCode: string) =>
      api.put('/stations/{id}/service-organization', {
        path: { id: stationId },
        body: { serviceCode },
      }),
    onSuccess: storeSavedStation,
  });
}
