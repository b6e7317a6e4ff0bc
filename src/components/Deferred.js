import { useDeferredValue } from 'react';

/** Renders `children` after the first render, so that the content above them is drawn without waiting. */
export function Deferred({ children }) {
  const isAfterFirstRender = useDeferredValue(true, false);
  return isAfterFirstRender && children;
}
