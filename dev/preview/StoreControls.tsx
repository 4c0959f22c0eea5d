import type { Simulation } from '../prepareScenario';
import { Choice, ControlGroup } from './controls';

type Props = { simulation: Simulation };

export function StoreControls({ simulation }: Props) {
  const { state } = simulation.services.billing;
  return (
    <ControlGroup title="Store">
      <Choice
        label="Behaviour"
        state={state}
        field="behavior"
        options={['normal', 'unavailable']}
      />
    </ControlGroup>
  );
}
