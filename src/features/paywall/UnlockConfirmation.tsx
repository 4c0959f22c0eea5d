import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Halo } from '../../ui/Halo';
import { Headline } from '../../ui/Headline';
import { Page } from '../../ui/Page';

const TITLE = 'Pro is unlocked';
const DISPLAY_DURATION_MS = 1200;

type Props = { onDone: () => void };

/** Calls `onDone` after a moment, but never while the screen is covered or closed. */
export function UnlockConfirmation({ onDone }: Props) {
  const isFocused = useIsFocused();
  const handleTimeout = useEffectEvent(onDone);
  useAnnouncement(TITLE);

  useEffect(() => {
    if (!isFocused) return;
    const timer = setTimeout(() => handleTimeout(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isFocused]);

  return (
    <Page isCentered>
      <Halo icon="checkmark-circle" tone="success" />
      <Headline title={TITLE} body="Every test, unlimited runs and all your reports." />
    </Page>
  );
}
