import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../theme/tokens';
import { createStyleHook } from '../theme/usePalette';
import { AppText } from './AppText';
import { GlyphButton } from './GlyphButton';

type Props = {
  title: string;
  onClose: () => void;
  onShow?: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** Pass false when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
};

/**
 * A bottom sheet, open while mounted. iOS cannot present a second modal, the share sheet
 * included, while one is opening or closing: change the content of one Sheet instead.
 */
export function Sheet({ title, onClose, onShow, children, footer, isScrollable = true }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onShow={onShow}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          accessible={false}
          importantForAccessibility="no"
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: insets.top + spacing.sm }]}
        />
        <View
          collapsable={false}
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <GlyphButton icon="close" label="Close" onPress={onClose} />
          </View>
          {isScrollable ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: palette.scrim },
    dismissArea: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
    sheet: {
      flexShrink: 1,
      backgroundColor: palette.surface,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      paddingRight: spacing.sm,
      paddingTop: spacing.md,
      paddingBottom: spacing.xs,
    },
    title: { flex: 1 },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  }),
);
