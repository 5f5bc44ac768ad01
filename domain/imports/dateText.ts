import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import { toBusinessDate } from '../dates';
import type { BusinessDate } from '../types';

const TIME_PATTERN = /(T|,?\s+)\d{1,2}:\d\d.*$/;
const ORDINAL_SUFFIX_PATTERN = /(\d)(st|nd|rd|th)\b/i;
const SEPARATOR_PATTERN = /[\s,./-]+/g;

/** Returns the date of `text`, without any time of day, or `null` if it is not a date. */
export function parseDateText(text: string, order: 'd M' | 'M d'): BusinessDate | null {
  const dateText = text
    .replace(TIME_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '$1')
    .replace(SEPARATOR_PATTERN, ' ');
  const date = parse(dateText, selectDatePattern(dateText, order), Date.now());
  return isValid(date) ? toBusinessDate(date) : null;
}

/** `MMMM` also reads an abbreviated month name. */
function selectDatePattern(dateText: string, order: 'd M' | 'M d'): string {
  if (/^\d{8}$/.test(dateText)) return 'yyyyMMdd';
  if (/^\d{4} /.test(dateText)) return 'yyyy M d';
  const year = /\d{4}$/.test(dateText) ? 'yyyy' : 'yy';
  if (/^[a-z]{3}/i.test(dateText)) return `MMMM d ${year}`;
  if (/[a-z]{3}/i.test(dateText)) return `d MMMM ${year}`;
  return `${order} ${year}`;
}
