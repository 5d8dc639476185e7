import { formatDate, joinParts } from '../../i18n/format';
import { formatAddress } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { html, type Html, type HtmlValue } from '../report/html';
import { renderField, renderHeader, renderPage, renderText } from '../report/page';

import type { AuditContent } from './auditContent';
import { createSummaryTables, type SummaryTable } from './summaryTables';

const SUMMARY_STYLES = html`<style>
  h2 {
    margin-bottom: 4px;
    font-size: 16px;
  }
  td {
    font-size: 12px;
  }
  th:first-child,
  td:first-child {
    width: 34%;
    padding-left: 0;
  }
  th,
  .inspected p,
  .expiry p,
  .given p,
  .method p,
  .status p {
    white-space: nowrap;
  }
  .record p::first-line {
    font-weight: 600;
  }
</style>`;

function renderTable({ title, columns, rows, emptyText }: SummaryTable): HtmlValue {
  if (rows.length === 0) {
    return (
      emptyText !== undefined &&
      html`<section>
        <h2>${title}</h2>
        <p class="secondary">${emptyText}</p>
      </section>`
    );
  }
  const headerCells = columns.map(
    (column) => html`<th>${t(`auditPack.summary.columns.${column}`)}</th>`,
  );
  const bodyRows = rows.map(
    (cells) =>
      html`<tr>
        ${columns.map((column, columnIndex) => html`<td class="${column}">${renderText(cells[columnIndex] ?? '')}</td>`)}
      </tr>`,
  );
  return html`<section>
    <h2>${title}</h2>
    <table>
      <thead>
        <tr>
          ${headerCells}
        </tr>
      </thead>
      <tbody>
        ${bodyRows}
      </tbody>
    </table>
  </section>`;
}

export function renderSummary(content: AuditContent): Html {
  const { property, landlord } = content;
  const date = formatDate(content.today, property.region, 'long');
  const overline = t('auditPack.summary.overline');
  const landlordText = joinParts([landlord.name, landlord.address], '\n');
  const fields = [
    renderField(t('auditPack.summary.date'), renderText(date)),
    landlordText !== '' && renderField(t('auditPack.summary.landlord'), renderText(landlordText)),
  ];

  return renderPage({
    title: joinParts([overline, property.name]),
    region: property.region,
    styles: SUMMARY_STYLES,
    body: [
      renderHeader({ overline, title: property.name, subtitle: formatAddress(property) }),
      html`<section class="fields">${fields}</section>`,
      createSummaryTables(content).map(renderTable),
      html`<footer>${t('auditPack.summary.footer', { date })}</footer>`,
    ],
  });
}
