import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { ConfirmProvider } from '../components/common/ConfirmProvider';
import { OverlayProvider } from '../components/common/OverlayProvider';
import { useKeepAwake } from '../hooks/useKeepAwake';
import { HostEditorScreen } from '../screens/HostEditorScreen';
import { KeyImportScreen } from '../screens/KeyImportScreen';
import { OpenSourceNoticeScreen } from '../screens/OpenSourceNoticeScreen';
import { SessionScreen } from '../screens/SessionScreen';
import { colors } from '../theme';
import type { StackRoutes, StackScreenProps } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.blueText,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.raised,
  },
};

// A natively presented modal would be drawn above the app lock, so forms are cards that slide up.
const FORM_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

// From iOS 26 a swipe to the right goes back from anywhere, which would end a terminal's selection
// drag. The swipe from the edge remains.
function getSessionOptions({ route }: Pick<StackScreenProps<'Session'>, 'route'>) {
  return route.params.detail?.view === 'terminal' ? { fullScreenGestureEnabled: false } : {};
}

export function AppNavigator() {
  const [isSessionOpen, setIsSessionOpen] = useState(false);
  useKeepAwake(isSessionOpen);

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onStateChange={(state) =>
        setIsSessionOpen(state?.routes.some(({ name }) => name === 'Session') ?? false)
      }
    >
      <OverlayProvider>
        <ConfirmProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Session" component={SessionScreen} options={getSessionOptions} />
            <Stack.Screen name="HostEditor" component={HostEditorScreen} options={FORM_OPTIONS} />
            <Stack.Screen name="KeyImport" component={KeyImportScreen} options={FORM_OPTIONS} />
            <Stack.Screen name="OpenSourceNotice" component={OpenSourceNoticeScreen} />
          </Stack.Navigator>
        </ConfirmProvider>
      </OverlayProvider>
    </NavigationContainer>
  );
}
