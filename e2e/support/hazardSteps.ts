import type { Phone } from './Phone';

export async function fillHazardAssessment(phone: Phone, task: string): Promise<void> {
  await phone.pressButton('Hazards');
  await phone.pickOption('Work pack', 'WP-00062');
  await phone.getInput('Task').fill(task);
  await phone.pressButton('Falls');
  await phone.addSignature(/^Sign as/);
}
