import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

type Props = {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before a destructive action. Open while mounted. */
export function ConfirmationSheet({
  title,
  body,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: Props) {
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
          <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
        </>
      }
    >
      <AppText tone="neutral">{body}</AppText>
    </Sheet>
  );
}
