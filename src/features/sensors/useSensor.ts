import { useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { createSampleHistory } from './sampleHistory';
import type { SensorSource } from './sensorSources';

const SAMPLE_TIMEOUT_MS = 3000;

/** `timed_out` keeps the subscription, so a late sample makes the sensor `live` again. */
export type SensorStatus = 'waiting' | 'live' | 'timed_out' | 'missing' | 'failed';

/** Records `source` while `isEnabled`. The caller renders when the status changes, not per sample. */
export function useSensor<Value>(source: SensorSource<Value>, isEnabled: boolean) {
  const { clock } = useServices();
  const [status, setStatus] = useState<SensorStatus>('waiting');
  const [history, setHistory] = useState(createSampleHistory<Value>);

  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    const { signal } = controller;
    let isLive = false;
    let timer = setTimeout(handleTimeout, SAMPLE_TIMEOUT_MS);

    function handleTimeout() {
      isLive = false;
      setStatus('timed_out');
    }

    function handleSample(value: Value) {
      clearTimeout(timer);
      timer = setTimeout(handleTimeout, SAMPLE_TIMEOUT_MS);
      history.append({ timeMs: clock.getMonotonicMs(), value });
      if (!isLive) setStatus('live');
      isLive = true;
    }

    function stopRecording() {
      clearTimeout(timer);
      controller.abort();
    }

    function endWithStatus(finalStatus: SensorStatus) {
      if (!signal.aborted) setStatus(finalStatus);
      stopRecording();
    }

    async function startRecording() {
      if (!(await source.isAvailable())) endWithStatus('missing');
      if (!signal.aborted) await source.start(handleSample, signal);
    }

    startRecording().catch(() => endWithStatus('failed'));
    return stopRecording;
  }, [source, isEnabled, history, clock]);

  /** Discards the samples; the new history makes the effect subscribe again. */
  function restart() {
    setStatus('waiting');
    setHistory(createSampleHistory<Value>());
  }

  return { status, history, restart };
}
