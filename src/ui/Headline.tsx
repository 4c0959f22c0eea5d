import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './AppText';

type Props = { title: string; body?: string };

export function Headline({ title, body }: Props) {
  return (
    <View style={styles.headline}>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      {body !== undefined && (
        <AppText tone="neutral" isCentered>
          {body}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    alignSelf: 'stretch',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
