import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { TerminalController } from '../services/terminal/TerminalController';
import type { PaneKey } from '../types/pane';
import { useHostSession } from './useHostSession';
import { useStores } from './useStores';

/**
 * Creates the controller of one terminal, for the `hostId` and `paneKey` of the first render. It is
 * attached only while `isFocused`, and takes input only while the app is also in use.
 */
export function useTerminalController(
  hostId: string,
  paneKey: PaneKey | undefined,
  isFocused: boolean,
): TerminalController {
  const hostSession = useHostSession(hostId);
  const { lockStore, settingsStore } = useStores();
  const [controller] = useState(() => new TerminalController(hostSession, paneKey));
  const settings = useStore(settingsStore, (state) => state.settings);
  const isAppInUse = useStore(lockStore, (state) => !state.isLocked && !state.isInBackground);
  const acceptsInput = isFocused && isAppInUse;

  useEffect(() => controller.setAppearance(settings), [controller, settings]);

  useEffect(() => {
    if (!isFocused) return;
    controller.session.setActive(true);
    return () => controller.session.setActive(false);
  }, [controller, isFocused]);

  useEffect(() => {
    if (!acceptsInput) return;
    return () => controller.setInputFocused(false);
  }, [controller, acceptsInput]);

  useEffect(
    () =>
      controller.session.store.subscribe(({ status }) => {
        // The keyboard would cover the explanation and its button.
        if (status !== 'attached' && status !== 'reconnecting') controller.setInputFocused(false);
      }),
    [controller],
  );

  useEffect(() => {
    // Android's back button closes the keyboard and leaves the page's input focused.
    if (Platform.OS !== 'android') return;
    const subscription = KeyboardEvents.addListener('keyboardDidHide', () =>
      controller.setInputFocused(false),
    );
    return () => subscription.remove();
  }, [controller]);

  return controller;
}
