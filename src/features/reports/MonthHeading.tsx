import { SectionLabel } from '../../ui/SectionLabel';
import { formatMonth, type ZonedTime } from '../../utils/dates';

type Props = { time: ZonedTime; previousTime: ZonedTime | undefined };

/** Rendered by every row, and visible on a month's first, so that no list is grouped up front. */
export function MonthHeading({ time, previousTime }: Props) {
  const month = formatMonth(time);
  if (previousTime && formatMonth(previousTime) === month) return null;
  return <SectionLabel>{month}</SectionLabel>;
}
