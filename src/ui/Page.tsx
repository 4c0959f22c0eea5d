import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/tokens';
import { createStyleHook } from '../theme/usePalette';

type Props = {
  children: ReactNode;
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  isCentered?: boolean;
  /** The tab bar already covers the bottom safe area. */
  isAboveTabBar?: boolean;
};

/** The scrolling body of a screen. */
export function Page({ children, footer, isCentered = false, isAboveTabBar = false }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.md + (isAboveTabBar ? 0 : insets.bottom);
  return (
    <View style={styles.page}>
      <ScrollView
        alwaysBounceVertical={!isCentered}
        contentContainerStyle={[
          styles.content,
          isCentered && styles.centered,
          !footer && { paddingBottom },
        ]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </View>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.background },
    content: {
      flexGrow: 1,
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    centered: { justifyContent: 'center', alignItems: 'center' },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  }),
);
