import { positions } from '../../dev/demoSite.json';
import type { Phone } from './Phone';

export async function movePhone(phone: Phone, name: keyof typeof positions | null): Promise<void> {
  const position = name && positions[name];
  await phone.page.evaluate((value) => window.putlog.device.location.setPosition(value), position);
}

export async function signInToSite(phone: Phone): Promise<void> {
  await phone.selectTab('You');
  await phone.pressButton('Sign in to site');
  await phone.selectChoice('Are you fit for work?', 'Fit');
  await phone.pressButton('Sign in now');
  await phone.getText(/^On site since/).waitFor();
}
