import { createContext, useContext } from 'react';

export const ReduceMotionContext = createContext(false);

export function useIsReduceMotionEnabled(): boolean {
  return useContext(ReduceMotionContext);
}
