import { renderHtmlDocument } from './renderHtml';

const MARKUP_TEXT = '<img src=x> & "y"';

function buildDocument(text) {
  return {
    title: 'Invoice',
    number: text,
    date: text,
    stamp: text,
    seller: { name: text, details: [text] },
    buyer: { name: text, details: [text] },
    lines: [{ name: text, quantity: text, unitPrice: text, amount: text }],
    figures: [{ label: text, value: text }],
    footer: text,
  };
}

it('escapes user text in every field', () => {
  const { html } = renderHtmlDocument(buildDocument(MARKUP_TEXT));

  expect(html).not.toContain('<img');
  expect(html).toContain('&lt;img src=x&gt; &amp; &quot;y&quot;');
});

it('keeps path characters out of the file name', () => {
  expect(renderHtmlDocument(buildDocument('../VAN01-1')).fileName).toBe('Invoice-VAN01-1');
});
