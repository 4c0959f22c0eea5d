import { useServices } from '../../services/ServicesContext';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { useFailureState } from './useFailureState';

type Props = { variant: 'primary' | 'secondary' };

/** Opens the app's page in the system settings. */
export function OpenSettingsButton({ variant }: Props) {
  const { system } = useServices();
  const [hasOpenFailed, trackOpen] = useFailureState();
  return (
    <>
      <Button
        label="Open Settings"
        variant={variant}
        onPress={() => trackOpen(system.openAppSettings())}
      />
      {hasOpenFailed && (
        <AppText role="alert" variant="caption" tone="danger">
          Settings didn’t open. Open it from your home screen.
        </AppText>
      )}
    </>
  );
}
