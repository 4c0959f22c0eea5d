import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ChecklistAnswer } from '../../domain/checklist';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { TextButton } from '../../ui/TextButton';
import { DoubleTapGuard } from '../../ui/DoubleTapGuard';
import { ANSWER_PILLS } from './checklistWording';

// Above this the icons would push the two buttons onto separate lines on a narrow phone.
const MAX_ICON_FONT_SCALE = 1.3;

const BUTTONS = [
  { status: 'problem', variant: 'danger' },
  { status: 'fine', variant: 'success' },
] as const;

type Props = {
  /** Receives `null` for "Not checked". */
  onAnswer: (answer: ChecklistAnswer | null) => void;
};

export function AnswerBar({ onAnswer }: Props) {
  const hasIcons = useWindowDimensions().fontScale <= MAX_ICON_FONT_SCALE;
  return (
    <DoubleTapGuard style={styles.bar}>
      <View style={styles.buttons}>
        {BUTTONS.map(({ status, variant }) => (
          <Button
            key={status}
            variant={variant}
            icon={hasIcons ? ANSWER_PILLS[status].icon : undefined}
            label={ANSWER_PILLS[status].label}
            style={hasIcons ? styles.equalButton : styles.fittedButton}
            onPress={() => onAnswer({ source: 'tester', status })}
          />
        ))}
      </View>
      <TextButton label="Not checked" tone="neutral" onPress={() => onAnswer(null)} />
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  equalButton: { flexGrow: 1, minWidth: '45%' },
  fittedButton: { flexGrow: 1 },
});
