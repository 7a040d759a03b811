import type { PermissionStatus } from '../types';

/**
 * Prompts once per launch, and afterwards only checks. Android's prompt pauses the app, even when
 * it is blocked, so a screen that asks on each return to the foreground would otherwise loop.
 */
export function createPermissionRequest(
  isGranted: () => boolean | Promise<boolean>,
  showPrompt: () => Promise<unknown>,
): () => Promise<PermissionStatus> {
  let prompt: Promise<unknown> | undefined;
  return async () => {
    if (await isGranted()) return 'granted';
    // With the screen off there is no activity to prompt from, so a later call tries again.
    prompt ??= showPrompt().catch(() => (prompt = undefined));
    await prompt;
    return (await isGranted()) ? 'granted' : 'denied';
  };
}
