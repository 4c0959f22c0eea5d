import { useNavigation } from '@react-navigation/native';

import type { StackNavigation } from './types';

/** Returns `navigation.push`, guarded against a double tap. */
export function useOpenScreen(): StackNavigation['push'] {
  const navigation = useNavigation<StackNavigation>();
  return (...pushArguments) => {
    // The second tap of a double tap arrives after the screen has lost focus.
    if (navigation.isFocused()) navigation.push(...pushArguments);
  };
}
