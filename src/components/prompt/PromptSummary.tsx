import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { PromptContent, PromptSubject } from '../../types/agent';
import { CodeBlock } from '../common/CodeBlock';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { excerptDetail } from './excerptDetail';

/** For these, the title and the detail say everything that the agent's own question does. */
const SELF_EVIDENT_SUBJECTS: PromptSubject[] = [
  'command',
  'edit',
  'create',
  'read',
  'unrecognized',
];

/** The question, and the command or file that it concerns. */
export function PromptSummary({ prompt }: { prompt: PromptContent }) {
  const { excerpt, isComplete } = excerptDetail(prompt);
  const showsText = excerpt === '' || !SELF_EVIDENT_SUBJECTS.includes(prompt.subject);
  return (
    <View style={styles.summary}>
      {showsText && <Text>{prompt.text}</Text>}
      {excerpt !== '' && <CodeBlock text={excerpt} isSelectable={false} />}
      {!isComplete && (
        <View style={styles.note}>
          <Icon name="more-horizontal" size={14} />
          <Text variant="caption" style={styles.noteText}>
            {prompt.kind === 'permission'
              ? 'Too long to show here. Approve opens it for review first.'
              : 'Too long to show here.'}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  noteText: { flex: 1 },
});
