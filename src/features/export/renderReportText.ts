import type { Report } from '../../domain/report';
import {
  DISCLAIMER,
  formatCounts,
  formatReference,
  formatScope,
  formatZonedDateTime,
} from '../results/reportWording';
import { OVERALL_PILLS } from '../results/resultAppearance';
import {
  describeResults,
  formatMethodAndDuration,
  type ResultDescription,
} from '../results/resultWording';
import { describeSnapshot } from '../results/snapshotWording';
import { splitIntoSafeLines } from './userText';

const INDENT = '  ';

/** Only the app's own lines start in the first column, so user text cannot imitate a result. */
function quoteUserText(text: string): string[] {
  return splitIntoSafeLines(text).map((line) => `${INDENT}> ${line}`);
}

function renderSummary(report: Report): string[] {
  return [
    'ONCEOVER PHONE CHECK REPORT',
    ...quoteUserText(report.title),
    formatZonedDateTime(report),
    formatScope(report),
    `Overall: ${OVERALL_PILLS[report.overall].label}`,
    formatCounts(report),
  ];
}

function renderSnapshot(report: Report): string[] {
  const lines = describeSnapshot(report).map(
    ({ label, value }) => `${label}: ${splitIntoSafeLines(value).join(' ')}`,
  );
  return ['PHONE', ...lines];
}

function renderResult(description: ResultDescription): string[] {
  const { title, pill, evidenceLines, note } = description;
  return [
    `${title}: ${pill.label}`,
    ...[formatMethodAndDuration(description), ...evidenceLines].map((line) => INDENT + line),
    ...quoteUserText(note ?? ''),
  ];
}

function renderNote({ note }: Report): string[] {
  const lines = quoteUserText(note);
  return lines.length > 0 ? ['NOTE', ...lines] : [];
}

function renderFooter(report: Report): string[] {
  return [
    'Lines that start with > are the tester’s own words.',
    DISCLAIMER,
    formatReference(report),
  ];
}

export function renderReportText(report: Report): string {
  const sections = [
    renderSummary(report),
    renderSnapshot(report),
    ['RESULTS', ...describeResults(report).flatMap(renderResult)],
    renderNote(report),
    renderFooter(report),
  ];
  return sections
    .filter((lines) => lines.length > 0)
    .map((lines) => `${lines.join('\n')}\n`)
    .join('\n');
}
