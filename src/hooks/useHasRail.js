import { useWindowDimensions } from 'react-native';
import { RAIL_BREAKPOINT } from '../constants';

/** Whether the window is wide enough for the navigation rail. */
export function useHasRail() {
  return useWindowDimensions().width >= RAIL_BREAKPOINT;
}
