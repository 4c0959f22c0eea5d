import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useServices } from '../services/ServicesContext';

/** True while the calling screen is focused and the app is not in the background. */
export function useIsScreenVisible(): boolean {
  const { lifecycle } = useServices();
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(
    lifecycle.subscribe,
    () => lifecycle.getState() !== 'background',
  );
  return isFocused && isInForeground;
}
