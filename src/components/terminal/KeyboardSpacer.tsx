import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** At the bottom of the window, takes the height of the keyboard or else of the home indicator. */
export function KeyboardSpacer() {
  const { bottom } = useSafeAreaInsets();
  // The library reports the height as a negative offset.
  const { height } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(-height.value, bottom) }));
  return <Animated.View style={style} />;
}
