import { test } from '../support/fixtures';

test('Home, the 3D site map and the muster map', async ({ openPhone }) => {
  const phone = await openPhone('supervisor');
  await phone.captureScreen('maps/home');
  await phone.pressButton('Open site map');
  await phone.captureScreen('maps/site-map');
  await phone.pressButton('Show the whole site');
  await phone.captureScreen('maps/site-map-overview');
  await phone.pressButton(/^Do not use:/);
  await phone.captureScreen('maps/site-map-filtered');
  await phone.pressButton('Find a scaffold');
  await phone.captureScreen('maps/site-map-search');
  await phone.getInput('Search').fill('T-0019');
  await phone.pressButton(/^Exchanger E-101/);
  await phone.pressButton('Zoom in');
  await phone.pressButton('Rotate left');
  await phone.captureScreen('maps/site-map-card');

  await phone.selectTab('Map');
  await phone.getText(/^Nearest/).waitFor();
  await phone.captureScreen('maps/muster-map');
  await phone.pressButton('Show the street map');
  await phone.captureScreen('maps/muster-map-base');
  await phone.pressButton('Show the site plan');
  await phone.page.evaluate(() => {
    window.putlog.device.location.setPosition(null);
    window.putlog.advanceClock(120_000);
  });
  await phone.selectTab('Home');
  await phone.selectTab('Map');
  await phone.getText('No GPS position').waitFor();
  await phone.captureScreen('maps/muster-map-no-fix');
  await phone.page.evaluate(() => (window.putlog.device.location.permission = 'denied'));
  await phone.selectTab('Home');
  await phone.selectTab('Map');
  await phone.getText('Location is off for Putlog').waitFor();
  await phone.captureScreen('maps/muster-map-denied');
});
