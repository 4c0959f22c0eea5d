import { StyleSheet, View } from 'react-native';

import type { ChecklistAnswer } from '../../domain/checklist';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { TextButton } from '../../ui/TextButton';
import { DoubleTapGuard } from '../hardwareTests/shared/DoubleTapGuard';
import { ANSWER_PILLS } from './checklistWording';

const BUTTONS = [
  { status: 'problem', variant: 'danger' },
  { status: 'fine', variant: 'success' },
] as const;

type Props = {
  /** Receives `null` for "Not checked". */
  onAnswer: (answer: ChecklistAnswer | null) => void;
};

export function AnswerBar({ onAnswer }: Props) {
  return (
    <DoubleTapGuard style={styles.bar}>
      <View style={styles.buttons}>
        {BUTTONS.map(({ status, variant }) => (
          <Button
            key={status}
            variant={variant}
            icon={ANSWER_PILLS[status].icon}
            label={ANSWER_PILLS[status].label}
            style={styles.button}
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
  button: { flexGrow: 1, minWidth: '45%' },
});
