import { StyleSheet, View } from 'react-native';

import { TEST_IDS } from '../../domain/testDefinitions';
import { selectIsPro } from '../../store/access/accessSlice';
import { useAppSelector } from '../../store/hooks';
import { radius } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ItemRow } from '../../ui/ItemRow';
import { Pill } from '../../ui/Pill';
import { RowGroup } from '../../ui/RowGroup';
import { Touchable } from '../../ui/Touchable';

const TITLE = 'Run full check';
const SUBTITLE = `${TEST_IDS.length} tests, about 2 minutes`;

type Props = { onPress: () => void };

export function FullCheckButton({ onPress }: Props) {
  const styles = useStyles();
  const isPro = useAppSelector(selectIsPro);
  return (
    <Touchable
      aria-label={TITLE}
      accessibilityHint={isPro ? SUBTITLE : `Needs Pro. ${SUBTITLE}`}
      onPress={onPress}
    >
      <RowGroup tone="accent">
        <ItemRow
          title={TITLE}
          subtitle={SUBTITLE}
          leading={<IconTile icon="play" isSolid />}
          trailing={
            isPro ? (
              <Icon name="chevron-forward" size={18} tone="accent" />
            ) : (
              <View style={styles.pillBackground}>
                <Pill label="Pro" tone="accent" icon="lock-closed" />
              </View>
            )
          }
        />
      </RowGroup>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    // The pill's tint over the card's tint would leave its text under 4.5:1.
    pillBackground: { borderRadius: radius.card, backgroundColor: palette.surface },
  }),
);
