import type { Phone } from './Phone';

export async function openVoiceSheet(phone: Phone): Promise<void> {
  await phone.pressButton('Voice assistant');
  await phone.getText('Listening…').waitFor();
}

/** Opens the voice sheet, and gives the fake recogniser its final transcript. */
export async function speakCommand(phone: Phone, transcript: string): Promise<void> {
  await openVoiceSheet(phone);
  await phone.page.evaluate((text) => window.putlog.device.speech.speak(text), transcript);
}
