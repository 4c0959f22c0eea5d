import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Tone } from '../../theme/tokens';
import { Halo } from '../../ui/Halo';
import { Headline } from '../../ui/Headline';
import type { IconName } from '../../ui/Icon';

type Props = { icon: IconName; tone: Tone; title: string; body?: string };

/** A step's outcome, which is also announced to screen readers. */
export function MessageBlock({ icon, tone, title, body }: Props) {
  useAnnouncement(body === undefined ? title : `${title}. ${body}`);
  return (
    <>
      <Halo icon={icon} tone={tone} />
      <Headline title={title} body={body} />
    </>
  );
}
