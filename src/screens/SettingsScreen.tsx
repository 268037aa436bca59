import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../components/common/Card';
import { Columns } from '../components/common/Columns';
import { Divider } from '../components/common/Divider';
import { Icon } from '../components/common/Icon';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { SectionTitle } from '../components/common/SectionTitle';
import { TabHeader } from '../components/common/TabHeader';
import { Text } from '../components/common/Text';
import { SwitchRow } from '../components/forms/SwitchRow';
import { LockSwitch } from '../components/settings/LockSwitch';
import { showStorageError } from '../components/storage/showStorageError';
import { TerminalAppearanceControls } from '../components/terminal/TerminalAppearanceControls';
import notice from '../generated/openSourceNotice.json';
import { useStores } from '../hooks/useStores';
import { colors, spacing } from '../theme';

export function SettingsScreen() {
  const navigation = useNavigation();
  const { settings, updateSettings } = useStore(useStores().settingsStore);

  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollView contentContainerStyle={styles.content}>
        <Columns>
          <View>
            <SectionTitle title="Terminal" />
            <Card>
              <TerminalAppearanceControls />
            </Card>
          </View>
          <View>
            <SectionTitle title="Sessions" />
            <Card isPadded={false}>
              <SwitchRow
                icon="sun"
                label="Keep screen awake"
                detail="While a session is open"
                isOn={settings.keepAwake}
                onChange={(keepAwake) => updateSettings({ keepAwake }).catch(showStorageError)}
              />
            </Card>
            <SectionTitle title="Security" />
            <Card isPadded={false}>
              <LockSwitch />
            </Card>
            <SectionTitle title="About" />
            <Card isPadded={false}>
              <ListRow
                icon="code"
                label="Open-source notice"
                detail="Beckon is free and collects no data"
                onPress={() => navigation.navigate('OpenSourceNotice')}
              >
                <Icon name="chevron-right" color={colors.iconMuted} />
              </ListRow>
              <Divider />
              <ListRow icon="info" label="Version">
                <Text variant="code" color={colors.textSecondary} selectable>
                  {notice.appVersion}
                </Text>
              </ListRow>
            </Card>
          </View>
        </Columns>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxl,
  },
});
