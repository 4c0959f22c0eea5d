import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { useServices } from '../../services/ServicesContext';
import { createStore } from '../../store/createStore';
import { startApp } from '../../store/startApp';
import { useBundledFonts } from '../../theme/useBundledFonts';
import { ErrorBoundary } from '../../ui/ErrorBoundary';
import { RecoveryView } from './RecoveryView';

type StartupStatus = 'loading' | 'ready' | 'failed';

type Props = { children: ReactNode; onRestart: () => void };

/** Keeps the splash screen up until fonts and stored data have loaded, or failed to. */
export function StartupGate({ children, onRestart }: Props) {
  const services = useServices();
  const [store] = useState(() => createStore(services));
  const [status, setStatus] = useState<StartupStatus>('loading');
  const isLoading = !useBundledFonts() || status === 'loading';

  useEffect(() => {
    store.dispatch(startApp()).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [store]);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (status === 'failed') {
    return (
      <RecoveryView
        title="Your data could not be opened"
        body="Nothing has been deleted. If the phone is out of storage, free some space first."
        onRetry={onRestart}
      />
    );
  }
  return (
    <ErrorBoundary
      fallback={
        <RecoveryView
          title="Something went wrong"
          body="This is a fault in Onceover, not in your phone. Your saved reports are safe."
          onRetry={onRestart}
        />
      }
    >
      <Provider store={store}>{children}</Provider>
    </ErrorBoundary>
  );
}
