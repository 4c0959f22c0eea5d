import { useNavigation } from '@react-navigation/native';

import type { RunRequest } from '../../domain/run';
import type { StackNavigation } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { startRun } from '../../store/run/runThunks';

/** Returns the function behind every entry to the runner. It opens the runner or the Paywall. */
export function useStartRun(): (request: RunRequest) => void {
  const navigation = useNavigation<StackNavigation>();
  const dispatch = useAppDispatch();
  return (request) => {
    // The second tap of a double tap arrives after the screen has lost focus.
    if (!navigation.isFocused()) return;
    const restriction = dispatch(startRun(request));
    if (restriction) navigation.navigate('Paywall', { reason: restriction, runRequest: request });
    else navigation.navigate('TestRunner');
  };
}
