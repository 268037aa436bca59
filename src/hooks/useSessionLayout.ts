import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme';
import { useWidthClass } from './useWidthClass';

const MAX_SIDEBAR_FRACTION = 0.44;
/** Below this height the device is a phone in landscape, whose terminal needs the whole width. */
const MIN_SPLIT_TERMINAL_HEIGHT = 500;

/** Decides whether a session's tree is a sidebar beside the chat or terminal. */
export function useSessionLayout(isTerminalOpen: boolean) {
  const { width, height } = useWindowDimensions();
  const isExpanded = useWidthClass() === 'expanded';
  return {
    isSplit: isExpanded && !(isTerminalOpen && height < MIN_SPLIT_TERMINAL_HEIGHT),
    sidebarWidth: Math.min(sizes.sidebarWidth, Math.round(width * MAX_SIDEBAR_FRACTION)),
  };
}
