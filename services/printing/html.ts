import { escape } from 'es-toolkit';

/** Markup that `html` produced, and that is therefore safe to insert. */
export interface Markup {
  markup: string;
}

type HtmlValue = string | Markup | Markup[] | null;

/** A template tag that escapes every string value, so user text can never become markup. */
export function html(template: TemplateStringsArray, ...values: HtmlValue[]): Markup {
  return {
    markup: template.map((literal, index) => literal + renderValue(values[index] ?? null)).join(''),
  };
}

function renderValue(value: HtmlValue): string {
  if (value === null) return '';
  if (typeof value === 'string') return escape(value);
  return Array.isArray(value) ? value.map(renderValue).join('') : value.markup;
}
