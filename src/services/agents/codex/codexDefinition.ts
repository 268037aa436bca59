import type { AgentDefinition } from '../AgentDefinition';
import { CODEX_INPUT_BOX_GUARD } from './inputBox';
import { parseCodexScreen } from './parseCodexScreen';

export const CODEX_DEFINITION: AgentDefinition = {
  displayName: 'Codex',
  hasModeButton: false,
  // Release archives name the executable after its target, such as codex-aarch64-apple-darwin.
  programPattern: /(^|\/)codex(\.js|-(x86_64|aarch64)[\w-]{0,30})?$/,
  nonInteractivePattern: /^(exec|app-server|mcp|mcp-server)( |$)/,
  inputBoxGuard: CODEX_INPUT_BOX_GUARD,
  parseScreen: parseCodexScreen,
};
