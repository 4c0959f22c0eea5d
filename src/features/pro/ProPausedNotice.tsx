import { selectProStatus } from '../../store/access/accessSlice';
import { useAppSelector } from '../../store/hooks';
import { Notice } from '../../ui/Notice';
import { PAUSE_EXPLANATIONS } from './proWording';

/** Tells a subscriber why Pro is off, so that they do not buy it a second time. */
export function ProPausedNotice() {
  const explanation = PAUSE_EXPLANATIONS[useAppSelector(selectProStatus)];
  if (explanation === undefined) return null;
  return <Notice icon="pause-circle" tone="warning" title="Pro is paused" body={explanation} />;
}
