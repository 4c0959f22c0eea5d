import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { OpenSettingsButton } from '../settings/OpenSettingsButton';

type Props = { message: string };

/** Explains why a value is withheld, and links to the app's page in the system settings. */
export function SettingsHint({ message }: Props) {
  return (
    <View style={styles.hint}>
      <AppText variant="caption" tone="neutral">
        {message}
      </AppText>
      <OpenSettingsButton variant="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({ hint: { gap: spacing.md, paddingBottom: spacing.lg } });
