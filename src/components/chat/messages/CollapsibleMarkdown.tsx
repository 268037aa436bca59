import { excerptText } from '../excerptText';
import { MarkdownView } from '../markdown/MarkdownView';
import type { Expansion } from './Expansion';
import { ShowMoreButton } from './ShowMoreButton';

// Ordinary answers fit. The limits keep an enormous one from blocking a scroll past it.
const COLLAPSED_LINE_COUNT = 150;
const COLLAPSED_LENGTH = 8000;

export function CollapsibleMarkdown({ text, ...expansion }: Expansion & { text: string }) {
  const excerpt = excerptText(text, COLLAPSED_LINE_COUNT, COLLAPSED_LENGTH);
  return (
    <>
      <MarkdownView text={expansion.isExpanded ? text : excerpt.text} />
      {excerpt.isShortened && <ShowMoreButton {...expansion} />}
    </>
  );
}
