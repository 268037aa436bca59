import { Portal } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useBackHandler } from '../../hooks/useBackHandler';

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
  useBackHandler(onClose);
  return (
    <Portal>
      <Animated.View
        aria-modal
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
