import type { Report } from '../../../domain/report';
import { describeResults, type ResultDescription } from '../../results/resultWording';
import { renderFigure, renderPill } from './graphics';
import { html, type Markup } from './markup';
import { renderUserText } from './renderUserText';

function renderEvidence({ figure, evidenceLines }: ResultDescription): Markup {
  const isStacked = figure !== null && figure.width > figure.height;
  return html`<div class="evidence ${isStacked ? 'stacked' : ''}">
    ${figure && renderFigure(figure)}
    <div>
      ${evidenceLines.map((line) => html`<p>${line}</p>`)}
      ${figure?.legend ? html`<p class="muted">${figure.legend}</p>` : null}
    </div>
  </div>`;
}

/** Labelled, so that a reader cannot take the tester's words for a measurement. */
function renderNote({ note }: ResultDescription): Markup | null {
  const quotation = renderUserText(note ?? '');
  return (
    quotation &&
    html`<p class="muted">Tester’s note</p>
      ${quotation}`
  );
}

function renderRow(description: ResultDescription): Markup {
  return html`<tr>
    <th scope="row">${description.title}</th>
    <td>${renderPill(description.pill)}</td>
    <td>${description.method}</td>
    <td>${renderEvidence(description)}${renderNote(description)}</td>
    <td class="time-column">${description.duration}</td>
  </tr>`;
}

export function renderResultsTable(report: Report): Markup {
  return html`<table>
    <thead>
      <tr>
        <th class="test-column">Test</th>
        <th class="result-column">Result</th>
        <th class="method-column">How</th>
        <th>Evidence</th>
        <th class="time-column">Time</th>
      </tr>
    </thead>
    <tbody>
      ${describeResults(report).map(renderRow)}
    </tbody>
  </table>`;
}
