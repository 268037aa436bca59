import { useWindowDimensions } from 'react-native';

import { breakpoints } from '../theme';

export function useWidthClass(): 'compact' | 'regular' | 'expanded' {
  const { width } = useWindowDimensions();
  if (width >= breakpoints.expanded) return 'expanded';
  return width >= breakpoints.regular ? 'regular' : 'compact';
}
