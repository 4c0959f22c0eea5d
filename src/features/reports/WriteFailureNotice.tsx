import { useState } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch } from '../../store/hooks';
import { retrySave } from '../../store/reports/saveThunks';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

const TITLE = 'Could not save';
const ADVICE = 'Free some storage on this phone, then retry before you close the app.';

type Props = { reportId: string };

export function WriteFailureNotice({ reportId }: Props) {
  const dispatch = useAppDispatch();
  const [retryStatus, setRetryStatus] = useState<'idle' | 'saving' | 'failed'>('idle');
  const body = `${retryStatus === 'idle' ? 'Nothing is lost yet.' : 'Still not saved.'} ${ADVICE}`;
  useAnnouncement(retryStatus === 'saving' ? null : `${TITLE}. ${body}`);

  async function handleRetry() {
    setRetryStatus('saving');
    await dispatch(retrySave(reportId));
    // A successful save has unmounted this notice.
    setRetryStatus('failed');
  }

  return (
    <Notice icon="alert-circle-outline" tone="danger" title={TITLE} body={body}>
      <Button label="Retry" isBusy={retryStatus === 'saving'} onPress={() => void handleRetry()} />
    </Notice>
  );
}
