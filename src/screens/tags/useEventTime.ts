import { useRuntime } from '@/hooks/useRuntime';

/**
 * Returns a function that moves a device timestamp onto the server's clock, by the last measured
 * offset. A phone whose clock is known to be fast then cannot extend a tag, even before it sends.
 */
export function useEventTime(): (deviceTime: string) => string {
  const { status } = useRuntime();
  return (deviceTime) => {
    const correctedMs = Date.parse(deviceTime) + status.getState().clockOffsetMs;
    return new Date(Math.min(correctedMs, status.getTrustedNow())).toISOString();
  };
}
