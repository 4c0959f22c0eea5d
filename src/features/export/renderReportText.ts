import type { Report } from '../../domain/report';
import { summarizeReport } from '../../domain/reportSummary';
import {
  DISCLAIMER,
  formatCounts,
  formatReference,
  formatScope,
  formatZonedDateTime,
} from '../results/reportWording';
import { formatOverall } from '../results/resultAppearance';
import {
  describeResults,
  formatMethodAndDuration,
  type ResultDescription,
} from '../results/resultWording';
import { describeSnapshot } from '../results/snapshotWording';
import { getChangesTable, getChecklistTable, type StatusTable } from './statusTables';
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
    `Overall: ${formatOverall(summarizeReport(report))}`,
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

function renderStatusTable(table: StatusTable | null): string[] {
  if (!table) return [];
  const rows = table.rows.flatMap(({ title, pill, detail }) => [
    `${title}: ${pill.label}`,
    ...(detail ? [INDENT + detail] : []),
  ]);
  return [table.heading.toUpperCase(), table.caption, ...rows];
}

function renderFooter(report: Report): string[] {
  return [
    'Lines that start with > are the tester’s own words.',
    DISCLAIMER,
    formatReference(report),
  ];
}

export function renderReportText(report: Report, parent: Report | null): string {
  const sections = [
    renderSummary(report),
    renderSnapshot(report),
    renderStatusTable(getChangesTable(report, parent)),
    ['RESULTS', ...describeResults(report).flatMap(renderResult)],
    renderNote(report),
    renderStatusTable(getChecklistTable(report)),
    renderFooter(report),
  ];
  return sections
    .filter((lines) => lines.length > 0)
    .map((lines) => `${lines.join('\n')}\n`)
    .join('\n');
}
