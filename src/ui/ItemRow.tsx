import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_ROW_TITLE_SCALE, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SplitRow } from './SplitRow';
import { Touchable } from './Touchable';

// Below this width the trailing element moves to its own line.
const MIN_LABELS_WIDTH = 96;

type Props = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. Screen readers read all of the row's text. */
  onPress?: () => void;
};

export function ItemRow({ title, subtitle, leading, trailing, onPress }: Props) {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {leading}
      <SplitRow style={styles.content}>
        <View style={[styles.labels, { flexBasis: MIN_LABELS_WIDTH * fontScale }]}>
          <AppText variant="strong" maxFontSizeMultiplier={MAX_ROW_TITLE_SCALE}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" tone="neutral">
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </SplitRow>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  content: { flex: 1 },
  labels: { flexGrow: 1, flexShrink: 1 },
});
