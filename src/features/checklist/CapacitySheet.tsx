import { useState } from 'react';

import { parseBatteryCapacity, setBatteryCapacity } from '../../domain/checklist';
import type { Report } from '../../domain/report';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextButton } from '../../ui/TextButton';
import { TextField } from '../../ui/TextField';
import { useFocusOnShow } from '../../ui/useFocusOnShow';
import { useFieldDraft } from '../reports/useFieldDraft';

const ERROR_MESSAGE = 'Enter a whole number from 1 to 100, such as 87.';

function applyText(report: Report, text: string): Report {
  const parsed = parseBatteryCapacity(text);
  if (!parsed.isValid) return report;
  return { ...report, checklist: setBatteryCapacity(report.checklist, parsed.percent) };
}

type Props = { report: Report; onClose: () => void };

export function CapacitySheet({ report, onClose }: Props) {
  const { inputRef, handleShow } = useFocusOnShow();
  const initialText = String(report.checklist?.batteryCapacityPercent ?? '');
  const [draft, setDraft] = useFieldDraft(report.id, { initialText, applyText });
  const [hasTriedToClose, setHasTriedToClose] = useState(false);
  const { isValid } = parseBatteryCapacity(draft);
  const hasError = hasTriedToClose && !isValid;
  useAnnouncement(hasError ? ERROR_MESSAGE : null);

  // Invalid text cannot be saved, so only Discard closes the sheet while there is some.
  const handleClose = () => (isValid ? onClose() : setHasTriedToClose(true));

  return (
    <Sheet
      title="Maximum capacity"
      onShow={handleShow}
      onClose={handleClose}
      footer={
        <>
          {/* Above Done, so that the second tap of a double tap cannot land on it. */}
          {hasError && <TextButton label="Discard" tone="danger" onPress={onClose} />}
          <Button label="Done" onPress={handleClose} />
        </>
      }
    >
      <TextField
        ref={inputRef}
        label="Maximum capacity in percent"
        placeholder="For example 87%"
        keyboardType="number-pad"
        value={draft}
        onChangeText={setDraft}
        onSubmitEditing={handleClose}
      />
      <AppText variant="caption" tone={hasError ? 'danger' : 'neutral'}>
        {hasError ? ERROR_MESSAGE : 'Optional. The percentage that Settings shows.'}
      </AppText>
    </Sheet>
  );
}
