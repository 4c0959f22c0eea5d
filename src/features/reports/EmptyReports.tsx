import { FULL_CHECK_REQUEST } from '../../domain/run';
import { selectIsPro } from '../../store/access/accessSlice';
import { useAppSelector } from '../../store/hooks';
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
    <>
      <Halo icon="document-text-outline" maxDiameter={HALO_DIAMETER} />
      <Headline title="No reports yet" body={body} />
      <Button
        label="Run full check"
        icon={isPro ? 'play' : 'lock-closed'}
        onPress={() => startRun(FULL_CHECK_REQUEST)}
      />
    </>
  );
}
