import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Report } from '../../domain/report';
import { useLifecycleChange } from '../../hooks/useLifecycleChange';
import { useAppDispatch } from '../../store/hooks';
import { editReport } from '../../store/reports/saveThunks';

export type DraftField = {
  initialText: string;
  /** `text` is already trimmed. */
  applyText: (report: Report, text: string) => Report;
};

/** Holds the text being typed, and saves it on unmount and when the app leaves the foreground. */
export function useFieldDraft(reportId: string, field: DraftField) {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState(field.initialText);
  const savedTextRef = useRef(field.initialText);

  function saveDraft() {
    const text = draft.trim();
    if (text === savedTextRef.current) return;
    savedTextRef.current = text;
    void dispatch(editReport(reportId, (report) => field.applyText(report, text)));
  }

  const handleUnmount = useEffectEvent(saveDraft);
  useEffect(() => () => handleUnmount(), []);

  // `inactive` counts too: the iOS app switcher can kill the app without a `background` event.
  useLifecycleChange((state) => {
    if (state !== 'active') saveDraft();
  });

  return [draft, setDraft] as const;
}
