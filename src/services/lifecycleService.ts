import type { Unsubscribe } from './subscription';

/** `inactive` exists only on iOS. Android reports `background` for its own permission dialog. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export type LifecycleService = {
  getState: () => LifecycleState;
  subscribe: (onChange: (state: LifecycleState) => void) => Unsubscribe;
};
