import { useSyncExternalStore } from 'react';

import { PLAN_IDS } from '../../src/domain/entitlement';
import { createStoreEntitlement, PRICES_BY_CURRENCY, STORE_BEHAVIORS } from '../fakeBilling';
import type { Simulation } from '../prepareScenario';
import { Choice, ControlGroup, ControlRow, Dropdown, Slider } from './controls';

type Props = { simulation: Simulation };

export function StoreControls({ simulation }: Props) {
  const { billing, clock } = simulation.services;
  const { state } = billing;
  const { entitlement } = useSyncExternalStore(state.subscribe, state.get);

  function handlePlanChange(option: string) {
    const plan = PLAN_IDS.find((planId) => planId === option) ?? null;
    state.update({ entitlement: createStoreEntitlement(plan, clock.getEpochMs()) });
  }

  function handleExpire() {
    const expiresAt = new Date(clock.getEpochMs()).toISOString();
    state.update({ entitlement: { ...entitlement, expiresAt } });
  }

  return (
    <ControlGroup title="Store">
      <Dropdown
        label="Plan"
        value={entitlement.plan ?? 'none'}
        options={['none', ...PLAN_IDS]}
        onChange={handlePlanChange}
      />
      {entitlement.expiresAt !== null && (
        <ControlRow label={`Expiry: ${entitlement.expiresAt.slice(0, 10)}`}>
          <button onClick={handleExpire}>Expire now</button>
        </ControlRow>
      )}
      <Choice label="Behaviour" state={state} field="behavior" options={STORE_BEHAVIORS} />
      <Slider
        label="Latency (ms)"
        state={state}
        field="latencyMs"
        min={0}
        max={15_000}
        step={1000}
      />
      <Choice
        label="Currency"
        state={state}
        field="currency"
        options={Object.keys(PRICES_BY_CURRENCY)}
      />
    </ControlGroup>
  );
}
