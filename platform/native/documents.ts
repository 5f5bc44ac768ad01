import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { CsvFile, HtmlDocument } from '../types';

/** A4 in points. iOS takes the margins from here; Android takes them from the CSS `@page` rule. */
const PAGE_OPTIONS = {
  width: 595,
  height: 842,
  margins: { top: 42, right: 42, bottom: 42, left: 42 },
};

export async function printDocument({ html }: HtmlDocument): Promise<void> {
  try {
    await printAsync({ html, ...PAGE_OPTIONS });
  } catch (error) {
    // iOS rejects with this code when the user closes the dialog without printing.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export async function sharePdf({ fileName, html }: HtmlDocument): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...PAGE_OPTIONS });
  const namedFile = new File(Paths.cache, `${fileName}.pdf`);
  await new File(uri).move(namedFile, { overwrite: true });
  await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export async function shareCsv({ fileName, content }: CsvFile): Promise<void> {
  const file = new File(Paths.cache, `${fileName}.csv`);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
