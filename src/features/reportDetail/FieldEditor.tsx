import { TextEditorSheet } from '../../ui/TextEditorSheet';
import { useFieldDraft } from '../reports/useFieldDraft';
import type { EditableField } from './editableFields';

type Props = { reportId: string; field: EditableField; onClose: () => void };

export function FieldEditor({ reportId, field, onClose }: Props) {
  const [draft, setDraft] = useFieldDraft(reportId, field);
  return (
    <TextEditorSheet
      title={field.label}
      placeholder={field.placeholder}
      maxLength={field.maxLength}
      isMultiline={field.isMultiline}
      value={draft}
      onChange={setDraft}
      onClose={onClose}
    />
  );
}
