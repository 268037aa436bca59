import type { ToolCall, ToolCategory } from '../../../../types/chat';
import { createDiff, prefixLines } from '../../transcripts/createDiff';
import { type JsonObject, readObjects, readString } from '../../transcripts/jsonValues';
import {
  createSummary,
  describeCommand,
  describeGenericCall,
  describeTaskList,
  getRelativePath,
} from '../../transcripts/recordText';

/** Tools that one argument summarizes. */
const SIMPLE_TOOLS = new Map<string, { category: ToolCategory; verb: string; field: string }>([
  ['Grep', { category: 'search', verb: 'Search', field: 'pattern' }],
  ['Glob', { category: 'search', verb: 'Find', field: 'pattern' }],
  ['WebFetch', { category: 'web', verb: 'Fetch', field: 'url' }],
  ['WebSearch', { category: 'web', verb: 'Search', field: 'query' }],
  ['Agent', { category: 'subagent', verb: 'Agent:', field: 'description' }],
  ['Task', { category: 'subagent', verb: 'Agent:', field: 'description' }],
  ['TaskCreate', { category: 'tasks', verb: 'Add task', field: 'subject' }],
  ['TaskUpdate', { category: 'tasks', verb: 'Update task', field: 'taskId' }],
]);

export function describeToolCall(name: string, input: JsonObject, directory: string): ToolCall {
  const path = getRelativePath(readString(input.file_path), directory);
  switch (name) {
    case 'Bash':
      return describeCommand(readString(input.command));
    case 'Read':
      return { category: 'read', text: createSummary(`Read ${path}`) };
    case 'Write': {
      const diff = createDiff(prefixLines('+', readString(input.content)));
      return { category: 'edit', text: createSummary(`Write ${path}`), diff };
    }
    case 'Edit':
    case 'MultiEdit': {
      const lines = readObjects(input.edits ?? [input]).flatMap((edit) => [
        ...prefixLines('-', readString(edit.old_string)),
        ...prefixLines('+', readString(edit.new_string)),
      ]);
      return { category: 'edit', text: createSummary(`Edit ${path}`), diff: createDiff(lines) };
    }
    case 'TodoWrite':
      return describeTaskList(
        readObjects(input.todos).map(({ content, status }) => ({
          text: readString(content),
          status,
        })),
      );
    case 'AskUserQuestion': {
      const texts = readObjects(input.questions).map((entry) => readString(entry.question));
      const questions = texts.map((text) => ({ id: text, text }));
      return { category: 'question', text: 'Question', questions };
    }
    case 'ExitPlanMode':
      return { category: 'plan', text: 'Plan', input: readString(input.plan) };
    default:
      return describeOtherCall(name, input);
  }
}

function describeOtherCall(name: string, input: JsonObject): ToolCall {
  const call = describeGenericCall(name, input);
  const tool = SIMPLE_TOOLS.get(name);
  if (!tool) return call;
  const text = createSummary(`${tool.verb} ${readString(input[tool.field])}`);
  return { ...call, category: tool.category, text };
}
