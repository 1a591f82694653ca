import { useEffect, useMemo, useState } from 'react';

const PAUSE_MS = 250;

/** Follows JSON data once it has stopped changing, so that typing does not ask the server on every key. */
export function useSettled<Value>(value: Value): { value: Value; lagging: boolean } {
  const json = JSON.stringify(value);
  const [settled, setSettled] = useState(json);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(json), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [json]);
  return { value: useMemo(() => JSON.parse(settled), [settled]), lagging: settled !== json };
}
