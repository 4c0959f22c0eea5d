import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '../theme/usePalette';

type Props = { label: string };

/** ActivityIndicator itself ignores `aria-*` props on a phone. */
export function Spinner({ label }: Props) {
  const palette = usePalette();
  return (
    <View accessible role="progressbar" aria-label={label}>
      <ActivityIndicator color={palette.textMuted} />
    </View>
  );
}
