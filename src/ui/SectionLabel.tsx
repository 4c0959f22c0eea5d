import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './AppText';

type Props = { children: string };

export function SectionLabel({ children }: Props) {
  return (
    <AppText role="heading" variant="label" tone="neutral" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.sm, marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
});
