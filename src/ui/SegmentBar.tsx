import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, type Tone } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

type Props = {
  /** One entry per segment; `null` leaves it unfilled. */
  tones: (Tone | null)[];
};

/** Decorative: the surrounding text states the same information. */
export function SegmentBar({ tones }: Props) {
  const palette = usePalette();
  return (
    <View style={styles.bar}>
      {tones.map((tone, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: tone ? palette[tone].fill : palette.border }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: sizes.bar, borderRadius: radius.pill },
});
