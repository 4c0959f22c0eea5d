import { ConnectivityDetails } from '../features/connectivity/ConnectivityDetails';
import { useConnectivity } from '../features/connectivity/useConnectivity';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';

// A change must show within 3 s even without a system event, and one read can take 1.5 s.
const REFRESH_INTERVAL_MS = 1000;

export function ConnectivityScreen() {
  const { status, value, refresh } = useConnectivity(REFRESH_INTERVAL_MS);
  return (
    <Page>
      {status === 'loading' && <Notice icon="globe-outline" title="Checking connections…" />}
      {status === 'failed' && (
        <Notice
          icon="alert-circle-outline"
          tone="warning"
          title="Couldn’t read your connections"
          body="Your phone didn’t answer. This doesn’t mean that it’s offline."
        >
          <Button label="Try again" variant="secondary" onPress={() => void refresh()} />
        </Notice>
      )}
      {status === 'ready' && <ConnectivityDetails state={value} onRefresh={refresh} />}
    </Page>
  );
}
