import { lightColors } from '@/theme/colors';

const { primary, onPrimary, text, textMuted, background, divider, danger } = lightColors;

export const PAGE_STYLES = `
  @page { size: A4; margin: 15mm; @bottom-right { content: counter(page) " / " counter(pages); font: 11px Roboto, sans-serif; color: ${textMuted}; } }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 13px/1.5 -apple-system, Roboto, sans-serif; color: ${text}; font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
  header { display: flex; justify-content: space-between; gap: 32px; padding-bottom: 20px; border-bottom: 3px solid ${primary}; }
  h1 { font-size: 28px; line-height: 1.2; color: ${primary}; }
  h2 { font-size: 18px; }
  .muted { color: ${textMuted}; }
  .number { text-align: right; white-space: nowrap; }
  .stamp { display: inline-block; margin-top: 8px; padding: 2px 14px; border: 2px solid ${danger}; border-radius: 6px; color: ${danger}; font-size: 18px; font-weight: 700; text-transform: uppercase; }
  .buyer { margin: 24px 0; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 8px 10px; text-align: left; vertical-align: top; }
  th { background: ${background}; color: ${textMuted}; font-weight: 500; }
  .lines td { border-bottom: 1px solid ${divider}; }
  .figures { break-inside: avoid; }
  .lines + .figures { width: 55%; margin: 16px 0 0 auto; }
  .figures td { padding-block: 5px; }
  .emphasized td { padding-block: 10px; background: ${background}; font-size: 17px; font-weight: 700; }
  .summary { display: flex; gap: 8px; margin-bottom: 24px; }
  .summary div { flex: 1; padding: 10px 12px; border-radius: 8px; background: ${background}; white-space: nowrap; }
  .summary div:last-child, .summary div:last-child .muted { background: ${primary}; color: ${onPrimary}; }
  .entries { font-size: 12px; }
  .entries td { padding-block: 6px; }
  .entries td:first-child { white-space: nowrap; }
  .entries span { margin-right: 6px; }
  .entries small { display: inline-block; font-size: 11px; }
  .closing { break-before: avoid; background: ${background}; font-weight: 700; }
  footer { margin-top: 40px; text-align: center; white-space: pre-line; }
`;
