import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import type { ToolMessage, ToolStatus } from '../../../types/chat';
import { CodeBlock } from '../../common/CodeBlock';
import { Text } from '../../common/Text';
import { DiffView } from '../DiffView';
import { excerptText } from '../excerptText';

const MAX_LINE_COUNT = 200;
const MAX_LENGTH = 10_000;

const MISSING_OUTPUT_NOTES: Record<ToolStatus, string> = {
  running: 'No result yet.',
  succeeded: 'No output.',
  failed: 'It failed with no output.',
  denied: 'You denied this, or stopped it while it ran.',
  unfinished: 'The turn ended before this had a result.',
};

export function ToolDetails({ message }: { message: ToolMessage }) {
  const { category, text, input, diff, output, status } = message;
  const hasResult = output !== undefined || (diff !== undefined && status === 'succeeded');
  return (
    <View style={styles.details}>
      {input === undefined ? (
        // The row can cut off a long path.
        <Text variant="codeCaption" selectable style={styles.note}>
          {text}
        </Text>
      ) : (
        <BoundedBlock text={category === 'command' ? `$ ${input}` : input} />
      )}
      {diff && <DiffView text={diff.text} />}
      {output !== undefined && <BoundedBlock text={output} />}
      {!hasResult && (
        <Text variant="caption" style={styles.note}>
          {MISSING_OUTPUT_NOTES[status]}
        </Text>
      )}
    </View>
  );
}

function BoundedBlock({ text }: { text: string }) {
  const excerpt = excerptText(text, MAX_LINE_COUNT, MAX_LENGTH);
  return (
    <>
      <CodeBlock text={excerpt.text} />
      {excerpt.isShortened && (
        <Text variant="caption" style={styles.note}>
          Only the beginning is shown.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  note: { padding: spacing.xs },
});
