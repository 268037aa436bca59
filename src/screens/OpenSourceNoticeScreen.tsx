import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from '../components/common/Divider';
import { Header } from '../components/common/Header';
import { Screen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { NoticeRow } from '../components/settings/NoticeRow';
import notice from '../generated/openSourceNotice.json';
import type { StackScreenProps } from '../navigation/routes';
import { sizes, spacing } from '../theme';
import type { NoticeEntry } from '../types/openSourceNotice';

export function OpenSourceNoticeScreen({ navigation }: StackScreenProps<'OpenSourceNotice'>) {
  const insets = useSafeAreaInsets();
  // Several rows can be open, because closing one above would move the row that was tapped.
  const [expandedEntries, setExpandedEntries] = useState<NoticeEntry[]>([]);

  function toggleEntry(entry: NoticeEntry) {
    setExpandedEntries((entries) =>
      entries.includes(entry) ? entries.filter((other) => other !== entry) : [...entries, entry],
    );
  }

  return (
    <Screen>
      <Header title="Open-source notice" onBack={() => navigation.goBack()} />
      <FlatList
        data={notice.entries}
        extraData={expandedEntries}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        initialNumToRender={16}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Text variant="secondary" style={styles.introduction}>
            Beckon is free and open source, and collects no data. It is built with these packages
            and fonts. Tap one to read its license.
          </Text>
        }
        renderItem={({ item }) => (
          <NoticeRow
            entry={item}
            licenseText={
              expandedEntries.includes(item) ? notice.licenseTexts[item.textIndex] : undefined
            }
            onToggle={() => toggleEntry(item)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  introduction: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
