import type { PhonePlatform } from '../../../domain/deviceSnapshot';
import type { Report } from '../../../domain/report';
import { summarizeReport } from '../../../domain/reportSummary';
import {
  DISCLAIMER,
  formatCounts,
  formatReference,
  formatScope,
  formatZonedDateTime,
} from '../../results/reportWording';
import { getOverallPills } from '../../results/resultAppearance';
import { describeSnapshot } from '../../results/snapshotWording';
import { getChangesTable, getChecklistTable } from '../statusTables';
import { splitIntoSafeLines } from '../userText';
import { renderBrandMark, renderPill, renderRing } from './graphics';
import { html, type Markup } from './markup';
import { renderResultsTable } from './renderResultsTable';
import { renderStatusTable } from './renderStatusTable';
import { renderUserText } from './renderUserText';
import { getStyles } from './styles';

function renderHeader(): Markup {
  return html`<header>
    ${renderBrandMark()}
    <span class="brand">Onceover</span>
    <span class="label">Phone check report</span>
  </header>`;
}

function renderSummary(report: Report): Markup {
  return html`<section class="summary">
    ${renderRing(report)}
    <div>
      ${getOverallPills(summarizeReport(report)).map(renderPill)}
      <h1 class="user-text" dir="auto">${splitIntoSafeLines(report.title).join(' ')}</h1>
      <p class="muted">${formatScope(report)}, ${formatZonedDateTime(report)}</p>
      <p class="muted">${formatCounts(report)}</p>
    </div>
  </section>`;
}

function renderSnapshot(report: Report): Markup {
  const facts = describeSnapshot(report).map(
    ({ label, value }) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<section><dl>${facts}</dl></section>`;
}

function renderNote({ note }: Report): Markup | null {
  const quotation = renderUserText(note);
  return (
    quotation &&
    html`<section>
      <h2>Note</h2>
      ${quotation}
    </section>`
  );
}

function renderFooter(report: Report): Markup {
  return html`<footer>
    <p>${DISCLAIMER}</p>
    <p>${formatReference(report)}</p>
  </footer>`;
}

/** `platform` is the one that prints. Its web view may run scripts and load URLs, hence the CSP. */
export function renderReportHtml(
  report: Report,
  platform: PhonePlatform,
  parent: Report | null,
): string {
  const sections = [
    renderHeader(),
    renderSummary(report),
    renderSnapshot(report),
    renderStatusTable(getChangesTable(report, parent)),
    renderResultsTable(report),
    renderNote(report),
    renderStatusTable(getChecklistTable(report)),
    renderFooter(report),
  ];
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Onceover phone check report</title>
        <style>
          ${getStyles(platform)}
        </style>
      </head>
      <body>
        ${sections}
      </body>
    </html>`.source;
}
