import { useEffect, useEffectEvent } from 'react';

import type { LifecycleState } from '../services/lifecycleService';
import { useServices } from '../services/ServicesContext';

export function useLifecycleChange(onChange: (state: LifecycleState) => void): void {
  const { lifecycle } = useServices();
  const handleChange = useEffectEvent(onChange);
  useEffect(() => lifecycle.subscribe((state) => handleChange(state)), [lifecycle]);
}
