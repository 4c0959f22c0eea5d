import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTimeout } from './useTimeout';

const GUARD_DURATION_MS = 350;

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

/**
 * Ignores touches just after mounting. Consecutive steps put their buttons in the same position,
 * so the second tap of a double tap would otherwise answer the next step.
 */
export function DoubleTapGuard({ children, style }: Props) {
  const [isGuarding, setIsGuarding] = useState(true);
  useTimeout(() => setIsGuarding(false), GUARD_DURATION_MS);
  return <View style={[style, isGuarding && styles.guarding]}>{children}</View>;
}

const styles = StyleSheet.create({ guarding: { pointerEvents: 'none' } });
