import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { RowGroup } from '../../ui/RowGroup';
import { SectionLabel } from '../../ui/SectionLabel';
import { Touchable } from '../../ui/Touchable';

const EMPTY_NOTE_LABEL = 'Add a note';

type Props = { note: string; onEdit: () => void };

export function NoteSection({ note, onEdit }: Props) {
  return (
    <>
      <SectionLabel>Note</SectionLabel>
      <RowGroup>
        <Touchable
          aria-label={note ? `${note}, edit note` : EMPTY_NOTE_LABEL}
          onPress={onEdit}
          style={styles.button}
        >
          <AppText tone={note ? undefined : 'accent'} style={styles.text}>
            {note || EMPTY_NOTE_LABEL}
          </AppText>
          <Icon name="create-outline" size={18} tone="accent" />
        </Touchable>
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingRight: spacing.xs,
  },
  text: { flex: 1 },
});
