import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppDependencies } from './AppDependencies';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { MessageHost } from './components/common/MessageHost';
import { AppLock } from './components/lock/AppLock';
import { StorageGate } from './components/storage/StorageGate';
import { FONT_ASSETS } from './fontAssets';
import { DependenciesContext } from './hooks/useDependencies';
import { StoresContext } from './hooks/useStores';
import { AppNavigator } from './navigation/AppNavigator';
import { createAppStores } from './store/createAppStores';
import { colors } from './theme';

export function App({ dependencies }: { dependencies: AppDependencies }) {
  const stores = useMemo(() => createAppStores(dependencies), [dependencies]);
  useEffect(() => stores.dispose, [stores]);
  // If a font fails to load, the app still works in the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <DependenciesContext value={dependencies}>
            <StoresContext value={stores}>
              {(areFontsLoaded || fontError !== null) && (
                <StorageGate extraStores={{ drafts: stores.draftStore }}>
                  <AppLock>
                    <ErrorBoundary>
                      <AppNavigator />
                    </ErrorBoundary>
                    <MessageHost />
                  </AppLock>
                </StorageGate>
              )}
            </StoresContext>
          </DependenciesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
