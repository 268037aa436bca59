import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors } from '../../theme';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';

const TRACK_WIDTH = 48;
const THUMB_DIAMETER = 22;
const THUMB_INSET = 3;
const THUMB_TRANSITION = { transitionProperty: 'transform', transitionDuration: '150ms' } as const;

interface SwitchRowProps {
  icon: IconName;
  label: string;
  detail: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/**
 * The whole row is the switch. The thumb follows `isOn` alone, whereas a native switch moves at
 * once and jumps back while a change waits for storage or for Face ID.
 */
export function SwitchRow({ icon, label, detail, isOn, onChange }: SwitchRowProps) {
  const isMotionReduced = useReducedMotion();
  const translateX = isOn ? TRACK_WIDTH - THUMB_DIAMETER - 2 * THUMB_INSET : 0;
  return (
    <Touchable
      role="switch"
      accessibilityLabel={label}
      accessibilityHint={detail}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow icon={icon} label={label} detail={detail}>
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View
            style={[
              styles.thumb,
              { transform: [{ translateX }] },
              !isMotionReduced && THUMB_TRANSITION,
            ]}
          />
        </View>
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_INSET,
    borderRadius: TRACK_WIDTH / 2,
    backgroundColor: colors.borderStrong,
  },
  activeTrack: { backgroundColor: colors.blueFill },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: THUMB_DIAMETER / 2,
    backgroundColor: colors.textOnFill,
  },
});
