import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';

type Props = { message: string };

/** Explains why a value is withheld, and links to the app's page in the system settings. */
export function SettingsHint({ message }: Props) {
  const { system } = useServices();
  const [hasOpenFailed, setHasOpenFailed] = useState(false);

  function handleOpenSettings() {
    setHasOpenFailed(false);
    system.openAppSettings().catch(() => setHasOpenFailed(true));
  }

  return (
    <View style={styles.hint}>
      <AppText variant="caption" tone="neutral">
        {message}
      </AppText>
      <Button label="Open Settings" variant="secondary" onPress={handleOpenSettings} />
      {hasOpenFailed && (
        <AppText role="alert" variant="caption" tone="danger">
          Settings didn’t open. Open it from your home screen.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ hint: { gap: spacing.md, paddingBottom: spacing.lg } });
