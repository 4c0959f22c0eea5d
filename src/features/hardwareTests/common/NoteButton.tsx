import { TextButton } from '../../../ui/TextButton';
import type { LiveActionProps } from '../hardwareTest';

type Props = Pick<LiveActionProps, 'hasNote' | 'onEditNote'>;

export function NoteButton({ hasNote, onEditNote }: Props) {
  return (
    <TextButton
      icon="create-outline"
      label={hasNote ? 'Edit note' : 'Add note'}
      onPress={onEditNote}
    />
  );
}
