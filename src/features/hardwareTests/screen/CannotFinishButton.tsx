import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { radius } from '../../../theme/tokens';
import { createStyleHook } from '../../../theme/usePalette';
import { AppText } from '../../../ui/AppText';
import { Touchable } from '../../../ui/Touchable';
import { DoubleTapGuard } from '../../../ui/DoubleTapGuard';
import { findResponsiveSpan, getSpanStyle, type CellSpan } from './gridGeometry';
import type { GridStore } from './gridStore';

const IDLE_DURATION_MS = 2000;
// The button cannot grow with its text, because it must stay on cells that respond.
const MAX_WIDE_TEXT_SCALE = 1.3;

/** Returns a span that is known to respond, once no new cell has been touched for a while. */
function useIdleSpan(grid: GridStore): CellSpan | null {
  const [span, setSpan] = useState<CellSpan | null>(null);
  useEffect(() => {
    if (span) return grid.subscribe(() => setSpan(null));
    const startTimer = () =>
      setTimeout(() => setSpan(findResponsiveSpan(grid.isTouched)), IDLE_DURATION_MS);
    let timer = startTimer();
    const unsubscribe = grid.subscribe(() => {
      clearTimeout(timer);
      timer = startTimer();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [grid, span]);
  return span;
}

type Props = { grid: GridStore; onPress: () => void };

export function CannotFinishButton({ grid, onPress }: Props) {
  const styles = useStyles();
  const span = useIdleSpan(grid);
  if (!span) return null;
  const isWide = span.columnCount > 2;
  return (
    <DoubleTapGuard style={getSpanStyle(span)}>
      <Touchable onPress={onPress} style={styles.button}>
        <AppText
          variant={isWide ? 'strong' : 'badge'}
          maxFontSizeMultiplier={isWide ? MAX_WIDE_TEXT_SCALE : 1}
          tone="danger"
          isCentered
        >
          Can’t finish
        </AppText>
      </Touchable>
    </DoubleTapGuard>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    button: {
      flex: 1,
      justifyContent: 'center',
      borderRadius: radius.tile,
      borderWidth: 1,
      borderColor: palette.danger.border,
      backgroundColor: palette.surface,
    },
  }),
);
