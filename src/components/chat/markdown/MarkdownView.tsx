import { useMemo } from 'react';

import { Text } from '../../common/Text';
import { MarkdownBlocks } from './MarkdownBlocks';
import { lexMarkdown } from './lexMarkdown';

/** Renders untrusted Markdown. It loads no image, and shows HTML as text. */
export function MarkdownView({ text }: { text: string }) {
  const tokens = useMemo(() => lexMarkdown(text), [text]);
  return tokens ? <MarkdownBlocks tokens={tokens} depth={0} /> : <Text selectable>{text}</Text>;
}
