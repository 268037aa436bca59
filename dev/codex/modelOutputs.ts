import { randomUUID } from 'node:crypto';

/** An output item of the Responses API. */
export interface ModelOutput {
  type: string;
  id: string;
  [field: string]: unknown;
}

export function createTextOutput(text: string): ModelOutput {
  const content = [{ type: 'output_text', text }];
  return { type: 'message', id: `msg_${randomUUID()}`, role: 'assistant', content };
}

function createCall(type: string, name: string, fields: Record<string, string>): ModelOutput {
  return { type, id: `fc_${randomUUID()}`, call_id: `call_${randomUUID()}`, name, ...fields };
}

/** Codex's default model calls most tools from a script. */
function createScriptedCall(toolName: string, argument: unknown): ModelOutput {
  const input = `text(await tools.${toolName}(${JSON.stringify(argument)}));`;
  return createCall('custom_tool_call', 'exec', { input });
}

/** Asks to run `command` outside the sandbox, which needs the user's permission. */
export function createCommandOutput(command: string, justification: string): ModelOutput {
  return createScriptedCall('exec_command', {
    cmd: command,
    sandbox_permissions: 'require_escalated',
    justification,
  });
}

export function createFileOutput(path: string, lines: string[]): ModelOutput {
  const addedLines = lines.map((line) => `+${line}\n`).join('');
  const patch = `*** Begin Patch\n*** Add File: ${path}\n${addedLines}*** End Patch\n`;
  return createScriptedCall('apply_patch', patch);
}

/** Stops the turn for answers to questions, given as text and labels. Plan mode only. */
export function createQuestionsOutput(labelsByQuestion: Record<string, string[]>): ModelOutput {
  const questions = Object.entries(labelsByQuestion).map(([question, labels], index) => ({
    id: `question_${index}`,
    header: `Choice ${index + 1}`,
    question,
    options: labels.map((label) => ({ label, description: `Use ${label}` })),
  }));
  return createCall('function_call', 'request_user_input', {
    arguments: JSON.stringify({ questions }),
  });
}

/** Asks a question while the turn continues. */
export function createAsyncQuestionOutput(title: string, options?: string[]): ModelOutput {
  return createCall('function_call', 'request_user_input_async', {
    arguments: JSON.stringify({ questions: [{ title, options }] }),
  });
}
