import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme/tokens';
import { Button } from '../../../ui/Button';

export type Answer = 'passed' | 'failed';

type Props = { onAnswer: (answer: Answer) => void; isPassDisabled?: boolean };

export function AnswerButtons({ onAnswer, isPassDisabled }: Props) {
  return (
    <View style={styles.row}>
      <Button
        variant="danger"
        icon="close"
        label="Fail"
        style={styles.button}
        onPress={() => onAnswer('failed')}
      />
      <Button
        variant="success"
        icon="checkmark"
        label="Pass"
        style={styles.button}
        isDisabled={isPassDisabled}
        onPress={() => onAnswer('passed')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
