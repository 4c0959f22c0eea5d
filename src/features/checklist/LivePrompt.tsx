import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Halo } from '../../ui/Halo';
import { Headline } from '../../ui/Headline';
import type { IconName } from '../../ui/Icon';

export type Prompt = { icon: IconName; title: string; body: string };

/** What the tester should do next in a live check. */
export function LivePrompt({ icon, title, body }: Prompt) {
  useAnnouncement(title);
  return (
    <>
      <Halo icon={icon} isPulsing />
      <Headline title={title} body={body} />
    </>
  );
}
