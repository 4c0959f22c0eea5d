import { AppState, type AppStateStatus } from 'react-native';

import { createEmitter } from './emitter';

const appStateEvents = createEmitter<AppStateStatus>();

export function setAppState(status: AppStateStatus): void {
  AppState.currentState = status;
  appStateEvents.emit(status);
}

export function resetAppState(): void {
  appStateEvents.listeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = (_eventName, listener) => appStateEvents.addListener(listener);
}
