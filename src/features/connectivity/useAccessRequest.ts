import { useRef, useState } from 'react';

type AccessRequest<Answer> = { status: 'idle' | 'failed' } | { status: 'answered'; answer: Answer };

/**
 * Runs a system prompt, one at a time. The answer is published only after `refresh`, so that it
 * is never shown beside a value that was read before the prompt.
 */
export function useAccessRequest<Answer>(
  showPrompt: () => Promise<Answer>,
  refresh: () => Promise<void>,
) {
  const [request, setRequest] = useState<AccessRequest<Answer>>({ status: 'idle' });
  const isPending = useRef(false);

  async function requestAccess() {
    if (isPending.current) return;
    isPending.current = true;
    try {
      const answer = await showPrompt();
      await refresh();
      setRequest({ status: 'answered', answer });
    } catch {
      setRequest({ status: 'failed' });
    } finally {
      isPending.current = false;
    }
  }

  return { request, startRequest: () => void requestAccess() };
}
