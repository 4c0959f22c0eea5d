import { StyleSheet, View } from 'react-native';

import { FULL_CHECK_REQUEST } from '../../domain/run';
import { selectIsPro } from '../../store/access/accessSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Halo } from '../../ui/Halo';
import { Headline } from '../../ui/Headline';
import { useStartRun } from '../testRunner/useStartRun';

const HALO_DIAMETER = 168;

export function EmptyReports() {
  const startRun = useStartRun();
  const isPro = useAppSelector(selectIsPro);
  const body = isPro
    ? 'Each check ends in a report that you can keep, compare and share.'
    : 'Each test ends in a report that you can keep and share. The full check is part of Pro.';
  return (
    <View style={styles.container}>
      <Halo icon="document-text-outline" maxDiameter={HALO_DIAMETER} />
      <Headline title="No reports yet" body={body} />
      <Button
        label="Run full check"
        icon={isPro ? 'play' : 'lock-closed'}
        onPress={() => startRun(FULL_CHECK_REQUEST)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.lg },
});
