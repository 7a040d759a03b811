import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onChange` whenever the JSON of `value` changes, and not on the first render. */
export function useChangeEffect(value: unknown, onChange: () => void): void {
  const json = JSON.stringify(value);
  const previousJson = useRef(json);
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    if (previousJson.current !== json) handleChange();
    previousJson.current = json;
  }, [json]);
}
