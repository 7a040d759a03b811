import type { Phone } from './Phone';

export async function scanCode(phone: Phone, text: string): Promise<void> {
  await phone.selectTab('Scan');
  await phone.page.getByLabel('Camera view').waitFor({ state: 'attached' });
  await phone.page.evaluate((code) => window.putlog.device.camera.codes.emit(code), text);
}

export async function passEveryItem(phone: Phone): Promise<void> {
  const choices = phone.page.getByRole('radio', { name: 'Pass', exact: true });
  await choices.first().waitFor();
  for (const choice of await choices.all()) await choice.click();
}

export async function failToeBoards(phone: Phone, photoCount: number): Promise<void> {
  await phone.selectChoice('Toe boards on all open sides', 'Fail');
  await phone.getInput('What is wrong?').fill('Missing on lift 3, east end');
  for (let number = 1; number <= photoCount; number++) {
    await phone.pressButton('Take photo');
    await phone.getButton(`Photo ${number}`).waitFor();
  }
}

export async function signInspection(phone: Phone): Promise<void> {
  await phone.addSignature();
  await phone.pressButton(/^Submit as/);
  await phone.getButton('Done').waitFor();
}
