import { usePolledValue } from '../../hooks/usePolledValue';
import { useServices } from '../../services/ServicesContext';

export function useConnectivity(intervalMs: number) {
  const { connectivity } = useServices();
  return usePolledValue({
    read: connectivity.getState,
    subscribe: connectivity.subscribe,
    intervalMs,
  });
}
