import {
  getDefaultTitle,
  MAX_REPORT_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  type Report,
} from '../../domain/report';
import { TEST_DEFINITIONS, type TestId } from '../../domain/testDefinitions';
import { MAX_RESULT_NOTE_LENGTH } from '../../domain/testResult';
import type { DraftField } from '../reports/useFieldDraft';

/** A test id stands for the note of that test's result. */
export type FieldId = 'title' | 'note' | TestId;

/** One text of a report that the user can change. */
export type EditableField = DraftField & {
  label: string;
  placeholder: string;
  maxLength: number;
  isMultiline: boolean;
};

function createTitleField(report: Report): EditableField {
  const defaultTitle = getDefaultTitle(report);
  return {
    label: 'Title',
    placeholder: defaultTitle,
    maxLength: MAX_TITLE_LENGTH,
    isMultiline: false,
    initialText: report.title,
    applyText: (current, text) => ({ ...current, title: text || defaultTitle }),
  };
}

function createNoteField(report: Report): EditableField {
  return {
    label: 'Report note',
    placeholder: 'Condition, repairs, what’s in the box',
    maxLength: MAX_REPORT_NOTE_LENGTH,
    isMultiline: true,
    initialText: report.note,
    applyText: (current, note) => ({ ...current, note }),
  };
}

function createResultNoteField(report: Report, testId: TestId): EditableField {
  return {
    label: `${TEST_DEFINITIONS[testId].title} note`,
    placeholder: 'What did you notice?',
    maxLength: MAX_RESULT_NOTE_LENGTH,
    isMultiline: true,
    initialText: report.results.find((result) => result.testId === testId)?.note ?? '',
    applyText: (current, note) => ({
      ...current,
      results: current.results.map((result) =>
        result.testId === testId ? { ...result, note } : result,
      ),
    }),
  };
}

export function createEditableField(report: Report, fieldId: FieldId): EditableField {
  if (fieldId === 'title') return createTitleField(report);
  if (fieldId === 'note') return createNoteField(report);
  return createResultNoteField(report, fieldId);
}
