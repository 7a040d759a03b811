import { mkdirSync, writeFileSync } from 'node:fs';

import type { Phone } from './Phone';

export async function captureLinks(
  phone: Phone,
  linksByName: Record<string, string>,
): Promise<void> {
  for (const [name, link] of Object.entries(linksByName)) {
    await phone.openLink(link);
    await phone.captureScreen(name);
  }
}

/** Writes the file that the button shares to `screenshots/pdf/<name>.pdf`. */
export async function saveSharedPdf(phone: Phone, buttonName: string, name: string): Promise<void> {
  await phone.page.evaluate(() => void window.putlog.device.sharing.shares.splice(0));
  await phone.pressButton(buttonName);
  await phone.page.waitForFunction(() => window.putlog.device.sharing.shares.length > 0);
  const bytes = await phone.page.evaluate(() => [...window.putlog.device.sharing.shares[0].bytes]);
  mkdirSync('screenshots/pdf', { recursive: true });
  writeFileSync(`screenshots/pdf/${name}.pdf`, Uint8Array.from(bytes));
}
