import { useMutation } from '@tanstack/react-query';
import { invalidateChats } from './chats';
import { api } from './client';
import { invalidateNewsList } from './news';
import { storeSavedStation } from './stations';

export function useChangeServiceOrganization(stationId: string) {
  return useMutation({
    mutationFn: (serviceCode: string) =>
      api.put('/stations/{id}/service-organization', {
        path: { id: stationId },
        body: { serviceCode },
      }),
    onSuccess: station => {
      storeSavedStation(station);
      invalidateChats();
      invalidateNewsList();
    },
  });
}
