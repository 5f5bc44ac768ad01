import { HARDWARE_STATE_KEY } from '@/dev/browser/simulatedDevice';
import type { HardwareState } from '@/dev/hardware/simulatedSettings';

import type { Phone } from './phone';
import { expect } from './test';

/** Omitted fields return to their defaults. */
export async function setHardwareState({ page }: Phone, state: Partial<HardwareState>) {
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [HARDWARE_STATE_KEY, JSON.stringify(state)],
  );
}

/** From any tab: chooses the belt printer, and returns to the tab. */
export async function choosePrinter(phone: Phone, paperWidth: '58 mm' | '80 mm' = '58 mm') {
  await phone.tapButton('Account');
  await phone.tapButton('Printer');
  await phone.chooseOption(/Belt printer/);
  await phone.chooseOption(paperWidth);
  await phone.tapButton('Back');
  await phone.tapButton('Back');
}

/** From a document's screen: prints it, and returns the simulated printer's paper. */
export async function printDocument(phone: Phone) {
  const paper = phone.getLabelled('Printed paper');
  await phone.tapButton('Print');
  await expect(paper).toBeVisible();
  await expect(phone.getLabelled('Printing')).toBeHidden();
  return paper;
}
