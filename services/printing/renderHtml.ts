import { t } from '@/lib/i18n';
import type { HtmlDocument } from '@/platform/types';

import { html, type Markup } from './html';
import { PAGE_STYLES } from './pageStyles';
import type { Party, PrintableDocument, PrintableFigure, PrintableLine } from './printableDocument';

/** The parts of a page that surround its content. */
interface PageFrame extends Pick<
  PrintableDocument,
  'title' | 'stamp' | 'seller' | 'buyerLabel' | 'buyer' | 'footer'
> {
  subtitle: string;
  caption: string;
}

/** Renders `document` as an A4 page for the print dialog and for a PDF. */
export function renderHtmlDocument(document: PrintableDocument): HtmlDocument {
  const content = html`${document.lines.length > 0 ? renderLines(document.lines) : null}
    <table class="figures">
      ${document.figures.map(renderFigure)}
    </table>`;
  return {
    fileName: `${document.title} ${document.number}`.replace(/[^\w-]+/g, '-'),
    html: renderPage({ ...document, subtitle: document.number, caption: document.date }, content),
  };
}

export function renderPage(frame: PageFrame, content: Markup): string {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${frame.subtitle}</title>
        ${{ markup: `<style>${PAGE_STYLES}</style>` }}
      </head>
      <body>
        <header>
          <div>${renderParty(frame.seller)}</div>
          <div class="number">
            <h1>${frame.title}</h1>
            <p><b>${frame.subtitle}</b></p>
            <p class="muted">${frame.caption}</p>
            ${frame.stamp && html`<p class="stamp">${frame.stamp}</p>`}
          </div>
        </header>
        <section class="buyer">
          <p class="muted">${frame.buyerLabel}</p>
          ${renderParty(frame.buyer)}
        </section>
        ${content}
        <footer class="muted" dir="auto">${frame.footer}</footer>
      </body>
    </html>`;
  return page.markup;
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
