import { StyleSheet, View } from 'react-native';

import type { Report } from '../../domain/report';
import { createRerunRequest } from '../../domain/run';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { useStartRun } from '../testRunner/useStartRun';

type Props = { report: Report };

export function ReportActions({ report }: Props) {
  const startRun = useStartRun();
  const openScreen = useOpenScreen();
  return (
    <View style={styles.actions}>
      {report.failed > 0 && (
        <Button
          variant="secondary"
          label="Re-run failed tests"
          style={styles.button}
          onPress={() => startRun(createRerunRequest(report))}
        />
      )}
      <Button
        variant="secondary"
        label="Compare"
        style={styles.button}
        onPress={() => openScreen('Compare', { reportId: report.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
