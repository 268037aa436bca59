import { useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { useBackHandler } from '../../hooks/useBackHandler';
import { useStores } from '../../hooks/useStores';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { StateView } from '../common/StateView';

export function LockOverlay() {
  const { lockStore } = useStores();
  const { isLocked, isInBackground, unlock } = useStore(lockStore);

  // Back leaves the app, and never reaches the screen or sheet under the overlay.
  useBackHandler(() => BackHandler.exitApp());

  useEffect(() => {
    if (!isLocked) return;
    // Unlike Keyboard.dismiss, this also closes a keyboard that the terminal's web view opened.
    const dismissKeyboard = () => void KeyboardController.dismiss();
    dismissKeyboard();
    // A field under the overlay can take the focus later, such as when a picker returns.
    const subscription = Keyboard.addListener('keyboardDidShow', dismissKeyboard);
    return () => subscription.remove();
  }, [isLocked]);

  // Asks once per return to the foreground, so a cancelled prompt does not reopen itself.
  useEffect(() => {
    if (isLocked && !isInBackground) void unlock();
  }, [isLocked, isInBackground, unlock]);

  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <Screen>
        <StateView
          icon="lock"
          title="Beckon"
          message={isLocked ? 'Unlock with your face, fingerprint or device passcode.' : undefined}
        >
          {isLocked && <Button icon="unlock" label="Unlock" onPress={unlock} />}
        </StateView>
      </Screen>
    </View>
  );
}
