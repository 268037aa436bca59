import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '../theme';
import { useIsShortWindow } from './useIsShortWindow';
import { useWidthClass } from './useWidthClass';

const MAX_SIDEBAR_FRACTION = 0.44;

/** Decides whether a session's tree is a sidebar beside the chat or terminal. */
export function useSessionLayout(isTerminalOpen: boolean) {
  const { left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right;
  const isExpanded = useWidthClass() === 'expanded';
  const isShort = useIsShortWindow();
  return {
    // A phone is turned to landscape to give its terminal more columns.
    isSplit: isExpanded && !(isTerminalOpen && isShort),
    sidebarWidth: Math.min(sizes.sidebarWidth, Math.round(width * MAX_SIDEBAR_FRACTION)),
  };
}
