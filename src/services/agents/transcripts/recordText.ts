import stripAnsi from 'strip-ansi';

import type { ToolCall } from '../../../types/chat';
import type { TranscriptEvent } from './TranscriptFormat';
import type { JsonObject } from './jsonValues';

const MAX_SUMMARY_LENGTH = 200;
const IMAGE_PLACEHOLDER = /\[Image #\d+\] */g;

/** Returns the text between `<tagName>` and `</tagName>`, or undefined without the opening tag. */
export function readTag(text: string, tagName: string): string | undefined {
  const openingTag = `<${tagName}>`;
  const tagIndex = text.indexOf(openingTag);
  if (tagIndex < 0) return undefined;
  const endIndex = text.indexOf(`</${tagName}>`, tagIndex);
  return text.slice(tagIndex + openingTag.length, endIndex < 0 ? undefined : endIndex);
}

export function createSummary(text: string): string {
  return text.trim().slice(0, MAX_SUMMARY_LENGTH).replace(/\s+/g, ' ');
}

/** Removes escape sequences and surrounding blank lines. Returns undefined if nothing is left. */
export function cleanOutput(output: string): string | undefined {
  return (
    stripAnsi(output)
      .replace(/^[\r\n]+/, '')
      .trimEnd() || undefined
  );
}

export function getRelativePath(path: string, directory: string): string {
  return directory && path.startsWith(`${directory}/`) ? path.slice(directory.length + 1) : path;
}

export function describeCommand(command: string): ToolCall {
  return { category: 'command', text: createSummary(command) || 'Command', input: command };
}

/** Describes a tool that has no description of its own, such as one from an MCP server. */
export function describeGenericCall(toolName: string, toolArguments: JsonObject): ToolCall {
  const name = toolName.replace(/^mcp__/, '').replace('__', ' › ') || 'Tool';
  const values = Object.values(toolArguments);
  const firstText = values.find((value) => typeof value === 'string') ?? '';
  return {
    category: 'other',
    text: createSummary(`${name} ${firstText}`),
    input: values.length > 0 ? JSON.stringify(toolArguments, undefined, 2) : undefined,
  };
}

export function describeTaskList(tasks: { text: string; status: unknown }[]): ToolCall {
  const completedCount = tasks.filter((task) => task.status === 'completed').length;
  const lines = tasks.map((task) => `[${task.status === 'completed' ? 'x' : ' '}] ${task.text}`);
  return {
    category: 'tasks',
    text: `Tasks: ${completedCount} of ${tasks.length} done`,
    input: lines.join('\n'),
  };
}

export function createUserEvents(promptText: string, imageCount: number): TranscriptEvent[] {
  const text = (imageCount > 0 ? promptText.replace(IMAGE_PLACEHOLDER, '') : promptText).trim();
  return text || imageCount > 0 ? [{ type: 'userMessage', text, imageCount }] : [];
}

export function createTextEvents(type: 'agentMessage' | 'notice', text: string): TranscriptEvent[] {
  const trimmedText = text.trim();
  return trimmedText ? [{ type, text: trimmedText }] : [];
}
