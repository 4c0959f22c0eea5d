import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { StackNavigation } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';

/** Full brightness, and no home indicator or navigation bar, while mounted. */
export function useFullScreen(): void {
  const { display } = useServices();
  const navigation = useNavigation<StackNavigation>();

  useEffect(() => display.maximizeBrightness(), [display]);

  useEffect(() => {
    const setBarsHidden = (isHidden: boolean) =>
      navigation.setOptions({ autoHideHomeIndicator: isHidden, navigationBarHidden: isHidden });
    setBarsHidden(true);
    return () => setBarsHidden(false);
  }, [navigation]);
}
