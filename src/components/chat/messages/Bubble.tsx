import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, spacing } from '../../../theme';

const RADIUS = 18;
const TAIL_RADIUS = 6;

interface BubbleProps extends ViewProps {
  side: 'user' | 'agent';
  /** Takes the largest width whatever the content, which lists, tables and code need. */
  isWide?: boolean;
}

export function Bubble({ side, isWide, style, ...props }: BubbleProps) {
  return <View {...props} style={[styles.bubble, styles[side], isWide && styles.wide, style]} />;
}

const styles = StyleSheet.create({
  bubble: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADIUS },
  user: {
    maxWidth: '85%',
    alignSelf: 'flex-end',
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.blueFill,
  },
  agent: {
    maxWidth: '94%',
    alignSelf: 'flex-start',
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.card,
  },
  wide: { width: '94%' },
});
