const cleanups: (() => void)[] = [];

export function addCleanup(cleanup: () => void): void {
  cleanups.push(cleanup);
}

export function runCleanups(): void {
  cleanups.splice(0).forEach((cleanup) => cleanup());
}
