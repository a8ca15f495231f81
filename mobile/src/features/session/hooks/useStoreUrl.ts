import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { keys, useServices } from '../../../services';

/** The app's page in this phone's store, if the server knows it. */
export function useStoreUrl(): string | null | undefined {
  const { api } = useServices();
  const { data } = useQuery({ queryKey: keys.appRelease, queryFn: () => api.app.release() });
  return Platform.OS === 'ios' ? data?.appStoreUrl : data?.playStoreUrl;
}
