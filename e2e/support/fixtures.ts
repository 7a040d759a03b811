import { test as base, expect, type BrowserContext } from '@playwright/test';

import { Phone } from './Phone';
import { startPreviewServer } from './previewServer';
import { Server, type LoginName } from './Server';

/** The browser itself logs each failed request, which tests cause on purpose. */
const NETWORK_LOG_PATTERN = /Failed to load resource|WebSocket connection/;

interface TestFixtures {
  server: Server;
  /** Opens another browser. With a login, it is signed in to the refinery and synchronised. */
  openPhone(loginName?: LoginName): Promise<Phone>;
}

export const test = base.extend<TestFixtures, { previewUrl: string }>({
  previewUrl: [
    async ({}, provide) => {
      const previewServer = await startPreviewServer();
      await provide(previewServer.url);
      previewServer.stop();
    },
    { scope: 'worker' },
  ],

  server: async ({}, provide) => {
    const server = await Server.start();
    await provide(server);
    await server.stop();
  },

  openPhone: async ({ browser, previewUrl, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const consoleErrors: string[] = [];
    await provide(async (loginName) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const isError = message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text());
        if (isError) consoleErrors.push(message.text());
      });
      await page.goto(`${previewUrl}/?apiUrl=${server.url}`);
      const phone = new Phone(page);
      if (loginName) await phone.signIn(loginName);
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleErrors).toEqual([]);
  },
});

export { expect };
