import { useEffect, useState } from 'react';

import { App } from '../../App';
import type { Simulation } from '../prepareScenario';
import { installFontScaleControl } from './installFontScaleControl';
import { launchSimulation } from './launchSimulation';

export const SIMULATION_READY_MESSAGE = 'simulation-ready';

export function SimulatedApp() {
  const [simulation, setSimulation] = useState<Simulation | null>(null);
  useEffect(() => {
    installFontScaleControl();
    void launchSimulation().then((launchedSimulation) => {
      setSimulation(launchedSimulation);
      window.parent.postMessage(SIMULATION_READY_MESSAGE, window.location.origin);
    });
  }, []);
  return simulation && <App services={simulation.services} />;
}
