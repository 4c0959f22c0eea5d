import type { StatusTable } from '../statusTables';
import { renderPill } from './graphics';
import { html, type Markup } from './markup';

export function renderStatusTable(table: StatusTable | null): Markup | null {
  if (!table) return null;
  const { heading, caption, rows } = table;
  return html`<table class="status-table">
    <colgroup>
      <col class="item-column" />
      <col class="answer-column" />
      <col />
    </colgroup>
    <thead>
      <tr>
        <th colspan="2">${heading}</th>
        <td class="muted">${caption}</td>
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        ({ title, pill, detail }) =>
          html`<tr>
            <th scope="row">${title}</th>
            <td>${renderPill(pill)}</td>
            <td>${detail ?? null}</td>
          </tr>`,
      )}
    </tbody>
  </table>`;
}
