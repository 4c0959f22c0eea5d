import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

type Props = { title: string; body: string; onRetry?: () => void };

export function FailureNotice({ title, body, onRetry }: Props) {
  useAnnouncement(title);
  return (
    <Notice icon="alert-circle" tone="danger" title={title} body={body}>
      {onRetry && <Button variant="secondary" label="Try again" onPress={onRetry} />}
    </Notice>
  );
}
