import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../ui/Button';
import { Halo } from '../../ui/Halo';
import { Headline } from '../../ui/Headline';
import { Page } from '../../ui/Page';

type Props = { title: string; body: string; onRetry: () => void };

export function RecoveryView({ title, body, onRetry }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Page isCentered footer={<Button label="Try again" onPress={onRetry} />}>
        <Halo icon="alert-circle" tone="warning" />
        <Headline title={title} body={body} />
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
