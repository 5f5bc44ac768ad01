import type { Phone } from './phone';

/** From the first or the second step of an import: picks a file with `content`. */
export async function chooseImportFile(phone: Phone, name: string, content: string | Buffer) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton(/^Choose (a|another) file$/);
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}
