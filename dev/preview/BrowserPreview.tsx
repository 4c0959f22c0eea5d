import { useEffect, useRef, useState, type CSSProperties } from 'react';

import type { Simulation } from '../prepareScenario';
import { ControlPanel } from './ControlPanel';
import { SIMULATION_READY_MESSAGE, SimulatedApp } from './SimulatedApp';

const MIN_DESKTOP_WIDTH = 760;

/** The app runs in an iframe, so that its window, sheets and touch coordinates are phone-sized. */
function DesktopPreview() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [simulation, setSimulation] = useState<Simulation>();

  useEffect(() => {
    function handleMessage({ data }: MessageEvent) {
      if (data !== SIMULATION_READY_MESSAGE) return;
      setSimulation(frameRef.current?.contentWindow?.simulation);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <main style={styles.page}>
      <iframe ref={frameRef} title="Phone" src={window.location.href} style={styles.frame} />
      {simulation && <ControlPanel simulation={simulation} />}
    </main>
  );
}

export function BrowserPreview() {
  const [isDesktop] = useState(() => window.innerWidth >= MIN_DESKTOP_WIDTH);
  return isDesktop ? <DesktopPreview /> : <SimulatedApp />;
}

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    justifyContent: 'center',
    alignItems: 'center',
    gap: 32,
    minHeight: 0,
    padding: 16,
    background: '#2B2F36',
  },
  frame: { width: 390, height: 844, maxHeight: '97%', border: '8px solid black', borderRadius: 32 },
} satisfies Record<string, CSSProperties>;
