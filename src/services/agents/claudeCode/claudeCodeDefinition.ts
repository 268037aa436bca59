import type { AgentDefinition } from '../AgentDefinition';
import { CLAUDE_CODE_INPUT_BOX_GUARD } from './inputBox';
import { parseClaudeCodeScreen } from './parseClaudeCodeScreen';

export const CLAUDE_CODE_DEFINITION: AgentDefinition = {
  displayName: 'Claude Code',
  hasModeButton: true,
  // The native installer names the executable after its version.
  programPattern:
    /(^|\/)claude(\.exe)?$|\/claude-code\/cli\.m?js$|(^|\/claude\/versions\/)\d+\.\d+\.\d+$/,
  nonInteractivePattern: /^(-p|--print|mcp)( |$)/,
  inputBoxGuard: CLAUDE_CODE_INPUT_BOX_GUARD,
  parseScreen: parseClaudeCodeScreen,
};
