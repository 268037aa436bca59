import { INTERRUPT_NOTICE, type TranscriptEvent } from '../../transcripts/TranscriptFormat';
import {
  type JsonObject,
  readContentText,
  readObjects,
  readString,
} from '../../transcripts/jsonValues';
import {
  cleanOutput,
  createTextEvents,
  createUserEvents,
  describeCommand,
  readTag,
} from '../../transcripts/recordText';

const INTERRUPT_MARKER = /^\[Request interrupted by user[^\]]*\]$/;
const PASTE_TAG = /<pasted_content id="\w*">\n?|\n?<\/pasted_content(?: id="\w*")?>/g;
const LEADING_TAG = /^<([\w-]+)>/;
const GENERATED_TAG_NAMES = ['task-notification', 'system-reminder', 'local-command-caveat'];

/** The records of a `!` command have no id, and its output follows it directly. */
const SHELL_CALL_ID = 'user-shell';

/** Parses the content of a user turn, which is a prompt or one of Claude Code's tagged texts. */
export function parsePromptContent(content: unknown): TranscriptEvent[] {
  const blocks = readObjects(content);
  const promptBlocks = blocks.filter((block) => !isGeneratedText(readString(block.text)));
  const text = readContentText(typeof content === 'string' ? content : promptBlocks).trim();
  if (isGeneratedText(text)) return [];
  if (INTERRUPT_MARKER.test(text)) {
    return [{ type: 'notice', text: INTERRUPT_NOTICE }, { type: 'turnEnd' }];
  }

  const tagName = readLeadingTagName(text);
  switch (tagName) {
    case 'command-name':
    case 'command-message':
      return parseSlashCommand(text);
    case 'local-command-stdout':
    case 'local-command-stderr':
      return parseSlashCommandOutput(cleanOutput(readTag(text, tagName) ?? '') ?? '');
    case 'bash-input': {
      const call = describeCommand(readTag(text, tagName) ?? '');
      return [{ type: 'toolCall', callId: SHELL_CALL_ID, call }];
    }
    case 'bash-stdout':
    case 'bash-stderr': {
      const streams = [readTag(text, 'bash-stdout'), readTag(text, 'bash-stderr')];
      const output = cleanOutput(streams.join('\n'));
      return [
        { type: 'toolResult', callId: SHELL_CALL_ID, result: { status: 'succeeded', output } },
      ];
    }
    default: {
      const imageCount = blocks.filter((block) => block.type === 'image').length;
      return createUserEvents(removePasteTags(text), imageCount);
    }
  }
}

export function parseQueueOperation(record: JsonObject): TranscriptEvent[] {
  const text = removePasteTags(readContentText(record.content)).trim();
  switch (record.operation) {
    case 'enqueue':
      return text && !isGeneratedText(text) ? [{ type: 'enqueue', text }] : [];
    case 'dequeue':
    case 'remove':
      return [{ type: 'dequeue', text: text || undefined }];
    default:
      return [{ type: 'clearQueue' }];
  }
}

function readLeadingTagName(text: string): string {
  return LEADING_TAG.exec(text.trimStart())?.[1] ?? '';
}

function isGeneratedText(text: string): boolean {
  return GENERATED_TAG_NAMES.includes(readLeadingTagName(text));
}

function removePasteTags(text: string): string {
  return text.replace(PASTE_TAG, '');
}

function parseSlashCommand(text: string): TranscriptEvent[] {
  const name = readTag(text, 'command-name')?.replace(/^\/?/, '/');
  // /compact is recorded twice: as typed, and in this form after the compaction.
  if (name === undefined || name === '/compact') return [];
  return createUserEvents(`${name} ${readTag(text, 'command-args') ?? ''}`, 0);
}

function parseSlashCommandOutput(output: string): TranscriptEvent[] {
  const isRedundant = output.startsWith('Compacted') || output === '(no content)';
  return isRedundant ? [] : createTextEvents('notice', output);
}
