import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme/tokens';
import { Page } from '../../../ui/Page';
import { TextButton } from '../../../ui/TextButton';
import { DoubleTapGuard } from '../../../ui/DoubleTapGuard';

type Props = {
  children: ReactNode;
  actions?: ReactNode;
  /** Adds the Skip button under the actions. */
  onSkip?: () => void;
  skipLabel?: string;
  /** Changing it guards the actions against a double tap again. */
  stepKey?: string;
};

/** The layout of every runner step: centred content, with the answers at the bottom. */
export function StepPage({
  children,
  actions,
  onSkip,
  skipLabel = 'Skip this test',
  stepKey,
}: Props) {
  return (
    <Page
      isCentered
      footer={
        <DoubleTapGuard key={stepKey} style={styles.actions}>
          {actions}
          {onSkip && <TextButton label={skipLabel} tone="neutral" onPress={onSkip} />}
        </DoubleTapGuard>
      }
    >
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
