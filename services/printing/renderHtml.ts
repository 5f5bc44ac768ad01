import { t } from '@/lib/i18n';
import type { HtmlDocument } from '@/platform/types';

import { html, type Markup } from './html';
import { PAGE_STYLES } from './pageStyles';
import type { Party, PrintableDocument, PrintableFigure, PrintableLine } from './printableDocument';

/** Renders `document` as an A4 page for the print dialog and for a PDF. */
export function renderHtmlDocument(document: PrintableDocument): HtmlDocument {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${document.number}</title>
        ${{ markup: `<style>${PAGE_STYLES}</style>` }}
      </head>
      <body>
        <header>
          <div>${renderParty(document.seller)}</div>
          <div class="number">
            <h1>${document.title}</h1>
            <p><b>${document.number}</b></p>
            <p class="muted">${document.date}</p>
            ${document.stamp && html`<p class="stamp">${document.stamp}</p>`}
          </div>
        </header>
        <section class="buyer">
          <p class="muted">${document.buyerLabel}</p>
          ${renderParty(document.buyer)}
        </section>
        ${document.lines.length > 0 ? renderLines(document.lines) : null}
        <table class="figures">
          ${document.figures.map(renderFigure)}
        </table>
        <footer class="muted" dir="auto">${document.footer}</footer>
      </body>
    </html>`;
  return {
    fileName: `${document.title} ${document.number}`.replace(/[^\w-]+/g, '-'),
    html: page.markup,
  };
}

function renderParty({ name, details }: Party): Markup {
  return html`<h2><bdi>${name}</bdi></h2>
    ${details.map((detail) => html`<p class="muted"><bdi>${detail}</bdi></p>`)}`;
}

function renderLines(lines: PrintableLine[]): Markup {
  return html`<table class="lines">
    <thead>
      <tr>
        <th>${t('documents.product')}</th>
        <th class="number">${t('documents.quantity')}</th>
        <th class="number">${t('documents.unitPrice')}</th>
        <th class="number">${t('documents.amount')}</th>
      </tr>
    </thead>
    <tbody>
      ${lines.map(renderLine)}
    </tbody>
  </table>`;
}

function renderLine(line: PrintableLine): Markup {
  return html`<tr>
    <td><bdi>${line.name}</bdi></td>
    <td class="number">${line.quantity}</td>
    <td class="number">${line.unitPrice}</td>
    <td class="number">${line.amount}</td>
  </tr>`;
}

function renderFigure({ label, value, isEmphasized }: PrintableFigure): Markup {
  return html`<tr class="${isEmphasized ? 'emphasized' : ''}">
    <td>${label}</td>
    <td class="number"><bdi>${value}</bdi></td>
  </tr>`;
}
