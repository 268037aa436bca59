import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PaneKey } from '../types/pane';

/** What a session shows beside or above its tree. A terminal with no pane is a plain shell. */
export type SessionDetail =
  { view: 'chat'; paneKey: PaneKey } | { view: 'terminal'; paneKey?: PaneKey };

export type TabRoutes = {
  Hosts: undefined;
  Keys: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  HostEditor: { hostId?: string };
  KeyImport: undefined;
  OpenSourceNotice: undefined;
  Session: { hostId: string; detail?: SessionDetail };
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into the library's interface to type useNavigation
    interface RootParamList extends StackRoutes {}
  }
}
