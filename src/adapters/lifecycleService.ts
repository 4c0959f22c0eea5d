import { AppState, type AppStateStatus } from 'react-native';

import type { LifecycleService, LifecycleState } from '../services/lifecycleService';

// iOS can report "unknown" during launch.
function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export const lifecycleService: LifecycleService = {
  getState: () => toLifecycleState(AppState.currentState),

  subscribe(onChange) {
    const subscription = AppState.addEventListener('change', (status) =>
      onChange(toLifecycleState(status)),
    );
    return () => subscription.remove();
  },
};
