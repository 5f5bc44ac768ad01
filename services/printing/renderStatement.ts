import type { Statement, StatementEntry } from '@/domain/api/statements';
import type { Company } from '@/domain/types';
import { formatAmount, formatDate, formatDateRange, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import { getEntryTitle, getStatementName, listEntryDetails } from '@/lib/statementText';
import type { HtmlDocument } from '@/platform/types';

import { html, type Markup } from './html';
import { describeParties } from './printableDocument';
import { renderPage } from './renderHtml';
import { toFileName } from '../export/csv';

const SUMMARY_FIGURES = ['openingBalance', 'debitTotal', 'creditTotal', 'closingBalance'] as const;

/** Renders `statement` as A4 pages, with its summary on the first. */
export function renderStatement(statement: Statement, company: Company): HtmlDocument {
  const frame = {
    title: t('statement.title'),
    subtitle: formatDateRange(statement),
    caption: t('statement.currencyNote', { currency: company.currency }),
    stamp: null,
    ...describeParties(company, statement),
    footer: company.invoiceFooter,
  };
  const figures = SUMMARY_FIGURES.map(
    (name) =>
      html`<div>
        <p class="muted">${t(`statement.${name}`)}</p>
        <h2>${formatAmount(statement[name])}</h2>
      </div>`,
  );
  const content = html`<section class="summary">${figures}</section>
    ${renderEntries(statement)}`;
  return { fileName: toFileName(getStatementName(statement)), html: renderPage(frame, content) };
}

/** The closing balance is a body row, because a `tfoot` would repeat on every page. */
function renderEntries(statement: Statement): Markup {
  return html`<table class="lines entries">
    <thead>
      <tr>
        <th>${t('reports.columns.date')}</th>
        <th>${t('statement.description')}</th>
        <th class="number">${t('statement.debit')}</th>
        <th class="number">${t('statement.credit')}</th>
        <th class="number">${t('balance.title')}</th>
      </tr>
    </thead>
    <tbody>
      <tr>
        <td>${formatDate(statement.startDate)}</td>
        <td colspan="3"><b>${t('statement.openingBalance')}</b></td>
        <td class="number"><b>${formatAmount(statement.openingBalance)}</b></td>
      </tr>
      ${statement.entries.map(renderEntry)}
      <tr class="closing">
        <td>${formatDate(statement.endDate)}</td>
        <td>${t('statement.closingBalance')}</td>
        <td class="number">${formatAmount(statement.debitTotal)}</td>
        <td class="number">${formatAmount(statement.creditTotal)}</td>
        <td class="number">${formatAmount(statement.closingBalance)}</td>
      </tr>
    </tbody>
  </table>`;
}

function renderEntry(entry: StatementEntry): Markup {
  const { businessDate, amount, balance } = entry;
  return html`<tr>
    <td>${formatDate(businessDate)}</td>
    <td>
      <span>${getEntryTitle(entry)}</span>
      <small class="muted">${joinDetails(...listEntryDetails(entry))}</small>
    </td>
    <td class="number">${amount >= 0 ? formatAmount(amount) : null}</td>
    <td class="number">${amount < 0 ? formatAmount(-amount) : null}</td>
    <td class="number">${formatAmount(balance)}</td>
  </tr>`;
}
