import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ValueRow } from '../../ui/ValueRow';
import { SettingsHint } from './SettingsHint';
import { useAccessRequest } from './useAccessRequest';

const LABEL = 'Network name';
const HIDDEN = 'Hidden';
const RATIONALE = 'The name needs location access. Onceover never reads your location.';
const REQUEST_FAILED = 'Couldn’t ask for location access. Try again.';
// The permission service also answers false when only approximate location was granted.
const ACCESS_DENIED = 'To see the name, allow precise location for Onceover in Settings.';
const STILL_HIDDEN =
  'Your phone still hides the name. Check that location services and precise location are on.';

type Props = { wifiName: string | null; onRefresh: () => Promise<void> };

export function WifiNameRow({ wifiName, onRefresh }: Props) {
  const { permissions } = useServices();
  const { request, startRequest } = useAccessRequest(
    () => permissions.request('location'),
    onRefresh,
  );
  const hint =
    request.status === 'answered' ? (request.answer ? STILL_HIDDEN : ACCESS_DENIED) : null;
  useAnnouncement(hint && (wifiName ?? hint));

  if (wifiName !== null) return <ValueRow label={LABEL} value={wifiName} />;
  if (hint !== null) {
    return (
      <>
        <ValueRow label={LABEL} value={HIDDEN} />
        <SettingsHint message={hint} />
      </>
    );
  }
  const hasFailed = request.status === 'failed';
  return (
    <>
      <ValueRow
        label={LABEL}
        value={HIDDEN}
        action={{ label: 'Show', accessibilityLabel: 'Show network name', onPress: startRequest }}
      />
      <AppText variant="caption" tone={hasFailed ? 'danger' : 'neutral'} style={styles.rationale}>
        {hasFailed ? REQUEST_FAILED : RATIONALE}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  rationale: { marginTop: -spacing.xs, paddingBottom: spacing.md },
});
