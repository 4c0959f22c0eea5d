import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

export type NoticeProps = {
  icon: IconName;
  title: string;
  body?: string;
  tone?: Tone;
  /** Actions, shown under the text. */
  children?: ReactNode;
};

export function Notice({ icon, title, body, tone, children }: NoticeProps) {
  return (
    <Card tone={tone} style={styles.card}>
      <View accessible aria-live="polite" style={styles.message}>
        <Icon name={icon} size={22} tone={tone} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          {body !== undefined && (
            <AppText variant="caption" tone="neutral">
              {body}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch' },
  message: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
