import { formatNumber } from './format';

/** The options of a plural text: `count` selects the form, and `formattedCount` is shown. */
export function createCountOptions(count: number): { count: number; formattedCount: string } {
  return { count, formattedCount: formatNumber(count) };
}
