import type { MarkedToken, Token, Tokens } from 'marked';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../theme';
import { Divider } from '../../common/Divider';
import { Icon } from '../../common/Icon';
import { Text, type TextVariant } from '../../common/Text';
import { MarkdownCode } from './MarkdownCode';
import { MarkdownInline } from './MarkdownInline';
import { MarkdownTable } from './MarkdownTable';
import { narrowTokens } from './lexMarkdown';

/** Deeper lists and quotes would leave no width for their text, so they show their source. */
const MAX_DEPTH = 6;
const HEADING_VARIANTS: TextVariant[] = ['title', 'heading'];

export function MarkdownBlocks({ tokens, depth }: { tokens: Token[]; depth: number }) {
  return (
    <View style={depth === 0 ? styles.blocks : styles.nestedBlocks}>
      {narrowTokens(tokens).map((token, index) => (
        <Block key={index} token={token} depth={depth} />
      ))}
    </View>
  );
}

function Block({ token, depth }: { token: MarkedToken; depth: number }) {
  if (token.type === 'list' && depth < MAX_DEPTH) return <List list={token} depth={depth} />;
  if (token.type === 'blockquote' && depth < MAX_DEPTH) {
    return (
      <View style={styles.quote}>
        <MarkdownBlocks tokens={token.tokens} depth={depth + 1} />
      </View>
    );
  }
  switch (token.type) {
    case 'space':
    case 'def':
    case 'checkbox':
      return null;
    case 'heading':
      return (
        <Text selectable role="heading" variant={HEADING_VARIANTS[token.depth - 1] ?? 'strong'}>
          <MarkdownInline tokens={token.tokens} />
        </Text>
      );
    case 'paragraph':
    case 'text':
      return (
        <Text selectable>
          <MarkdownInline tokens={token.tokens ?? [token]} />
        </Text>
      );
    case 'code':
      return <MarkdownCode code={token.text} language={token.lang} />;
    case 'table':
      return <MarkdownTable table={token} />;
    case 'hr':
      return <Divider />;
    default:
      return <Text selectable>{token.raw.trim()}</Text>;
  }
}

function List({ list, depth }: { list: Tokens.List; depth: number }) {
  const firstNumber = list.start === '' ? 1 : list.start;
  return (
    <View role="list" style={styles.nestedBlocks}>
      {list.items.map((item, index) => (
        <View key={index} style={styles.listItem}>
          {item.task ? (
            <TaskMarker isDone={item.checked === true} />
          ) : (
            <Text variant="secondary" style={styles.marker}>
              {list.ordered ? `${firstNumber + index}.` : '•'}
            </Text>
          )}
          <MarkdownBlocks tokens={item.tokens} depth={depth + 1} />
        </View>
      ))}
    </View>
  );
}

function TaskMarker({ isDone }: { isDone: boolean }) {
  return (
    <View accessible role="img" aria-label={isDone ? 'Done' : 'Not done'} style={styles.taskMarker}>
      <Icon
        name={isDone ? 'check-square' : 'square'}
        size={15}
        color={isDone ? colors.green : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.sm },
  nestedBlocks: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.borderStrong },
  listItem: { flexDirection: 'row', gap: spacing.sm },
  marker: { flexShrink: 0, fontWeight: '600', fontVariant: ['tabular-nums'] },
  taskMarker: { paddingTop: 3 },
});
