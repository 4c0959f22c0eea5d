import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_COLOR_NAMES } from '../../../domain/testParameters';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { TextButton } from '../../../ui/TextButton';
import { capitalize } from '../../../utils/text';
import { DoubleTapGuard } from '../../../ui/DoubleTapGuard';
import { LinkRow } from '../common/LinkRow';

// The controls move so that every subpixel is seen both lit and dark: white uncovers what red,
// green and blue covered.
const COLOR_STYLES = {
  red: { backgroundColor: '#FF0000', justifyContent: 'flex-end' },
  green: { backgroundColor: '#00FF00', justifyContent: 'flex-start' },
  blue: { backgroundColor: '#0000FF', justifyContent: 'flex-end' },
  white: { backgroundColor: '#FFFFFF', justifyContent: 'center' },
  black: { backgroundColor: '#000000', justifyContent: 'flex-start' },
} as const;

type Props = {
  onDefect: (colorIndex: number) => void;
  onComplete: () => void;
  onSkip: () => void;
};

export function ColorSequence({ onDefect, onComplete, onSkip }: Props) {
  const insets = useSafeAreaInsets();
  const [colorIndex, setColorIndex] = useState(0);
  const colorName = SCREEN_COLOR_NAMES[colorIndex] ?? 'black';
  const colorLabel = `${capitalize(colorName)}, ${colorIndex + 1} of ${SCREEN_COLOR_NAMES.length}`;
  useAnnouncement(colorLabel);

  function handleNext() {
    if (colorIndex + 1 < SCREEN_COLOR_NAMES.length) setColorIndex(colorIndex + 1);
    else onComplete();
  }

  return (
    <DoubleTapGuard key={colorName} style={[styles.screen, COLOR_STYLES[colorName]]}>
      <Pressable
        role="button"
        aria-label="Next colour"
        onPress={handleNext}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.controls, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Card style={styles.card}>
          <AppText variant="caption" tone="neutral" isCentered>
            {colorLabel}. Tap the colour to go on.
          </AppText>
          <LinkRow>
            <TextButton label="I see a defect" tone="danger" onPress={() => onDefect(colorIndex)} />
            <TextButton label="Skip" tone="neutral" onPress={onSkip} />
          </LinkRow>
        </Card>
      </View>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  controls: { maxWidth: '100%', padding: spacing.lg },
  card: { gap: 0, paddingTop: spacing.md, paddingBottom: 0 },
});
