import { Portal } from '@gorhom/portal';
import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useBackHandler } from '../../hooks/useBackHandler';
import { useOverlayStack } from './OverlayProvider';

const FADE_DURATION_MS = 120;

interface OverlayProps {
  /** Called for Android's back button and the screen reader's escape gesture. */
  onClose(): void;
  children: ReactNode;
}

/**
 * Renders above the navigator and below the app lock, which a native modal would cover. A portal
 * updates one commit late, so the state of a text input must live inside `children`.
 */
export function Overlay({ onClose, children }: OverlayProps) {
  const id = useId();
  const isCovered = useOverlayStack(id);
  useBackHandler(onClose);
  return (
    <Portal>
      <Animated.View
        // The portal host adds no keys, so an overlay would inherit the views of one that closed.
        key={id}
        aria-modal={!isCovered}
        // A View does not translate aria-modal, so each platform needs its own property.
        accessibilityViewIsModal={!isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        role="dialog"
        entering={FadeIn.duration(FADE_DURATION_MS)}
        exiting={FadeOut.duration(FADE_DURATION_MS)}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </Portal>
  );
}
