import type { LiveCheckId } from '../../domain/checklist';
import type { PhonePlatform } from '../../domain/deviceSnapshot';
import type { IconName } from '../../ui/Icon';
import { LOOKUPS, type Lookup } from './lookups';

type LiveCheck = {
  kind: 'live';
  id: LiveCheckId;
  title: string;
  icon: IconName;
  /** What the app saw, for a measured answer. */
  observation: string;
};

export type ChecklistItem = LiveCheck | Lookup;

const LIVE_CHECKS: LiveCheck[] = [
  {
    kind: 'live',
    id: 'charging',
    title: 'Charging',
    icon: 'flash-outline',
    observation: 'Unplugged, then charging or full',
  },
  {
    kind: 'live',
    id: 'multiTouch',
    title: 'Multi-touch',
    icon: 'expand-outline',
    observation: 'Two fingers at once',
  },
  {
    kind: 'live',
    id: 'volumeButtons',
    title: 'Volume buttons',
    icon: 'volume-medium-outline',
    observation: 'Up, then down',
  },
];

/** In the order in which they are checked. */
export function getChecklistItems(platform: PhonePlatform): ChecklistItem[] {
  return [...LIVE_CHECKS, ...LOOKUPS[platform]];
}
