import { expect, test } from './support/fixtures';

const PIN_NAME = 'Column C-301, 10 m, Do not use';

test('offline, dragging from a pin pans the 3D map, and tapping it opens its tag', async ({
  openPhone,
}) => {
  const phone = await openPhone('crew');
  await phone.setConnected(false);
  await phone.pressButton('Open site map');
  await phone.pressButton('Find a scaffold');
  await phone.getInput('Search').fill('T-1101');
  await phone.pressButton(/^Column C-301/);
  const pin = phone.getButton(PIN_NAME);
  await pin.hover();
  const start = (await pin.boundingBox())!;

  await phone.page.mouse.down();
  await phone.page.mouse.move(start.x - 60, start.y + 60, { steps: 12 });
  await phone.page.mouse.up();
  await expect.poll(async () => (await pin.boundingBox())!.x).toBeLessThan(start.x - 50);
  await pin.click();

  await expect(phone.page.getByRole('heading', { name: 'T-1101' })).toBeVisible();
});

test('tapping the site plan places a scaffold', async ({ openPhone }) => {
  const phone = await openPhone('supervisor');
  await phone.openLink('scaffoldRegistration');
  const plan = phone.page.getByRole('img', { name: 'Site plan' });
  await plan.scrollIntoViewIfNeeded();
  const planBox = (await plan.boundingBox())!;

  await phone.page.mouse.click(planBox.x + 120, planBox.y + 90);

  const pinBox = (await phone.page.getByRole('img', { name: 'Chosen position' }).boundingBox())!;
  expect(pinBox.x + pinBox.width / 2 - planBox.x).toBeCloseTo(120, 0);
  expect(pinBox.y + pinBox.height - planBox.y).toBeCloseTo(90, 0);
});
