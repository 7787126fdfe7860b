import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '../../services/ServicesContext';

const QUERY_KEY = ['locationPermission'];

/** Reads the permission again on each return to the foreground, such as from Settings. */
export function useLocationPermission() {
  const { locationService } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => locationService.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });
  const requestPermission = useCallback(async () => {
    const answer = await locationService.requestPermission();
    queryClient.setQueryData(QUERY_KEY, answer);
    return answer;
  }, [locationService, queryClient]);
  return { permission, requestPermission };
}
