import { useEffect, useEffectEvent, useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { AudioRoute } from '../../services/audioService';
import { useServices } from '../../services/ServicesContext';
import type { HardwareTest, RouteWarning } from '../hardwareTests/hardwareTest';

// Much shorter than any playback, so that headphones cannot come and go unnoticed.
const POLL_INTERVAL_MS = 500;

/** Polls the audio route while `isEnabled`, and calls `onBlocked` while it prevents the test. */
export function useRouteWarning(
  { getRouteWarning }: HardwareTest,
  isEnabled: boolean,
  onBlocked: () => void,
): RouteWarning | null {
  const { audio } = useServices();
  const [route, setRoute] = useState<AudioRoute | null>(null);

  const handleRoute = useEffectEvent((nextRoute: AudioRoute) => {
    if (!shallowEqual(route, nextRoute)) setRoute(nextRoute);
    if (getRouteWarning?.(nextRoute)?.isBlocking) onBlocked();
  });

  useEffect(() => {
    if (!getRouteWarning || !isEnabled) return;
    // Start reads the route again, and shows the error if that fails too.
    const readRoute = () =>
      void audio.getRoute().then(
        (nextRoute) => handleRoute(nextRoute),
        () => undefined,
      );
    readRoute();
    const timer = setInterval(readRoute, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [audio, getRouteWarning, isEnabled]);

  return route && getRouteWarning ? getRouteWarning(route) : null;
}
