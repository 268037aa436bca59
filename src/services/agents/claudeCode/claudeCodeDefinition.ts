import type { AgentDefinition } from '../AgentDefinition';
import { parseClaudeCodeScreen } from './parseClaudeCodeScreen';

export const CLAUDE_CODE_DEFINITION: AgentDefinition = {
  displayName: 'Claude Code',
  hasModeButton: true,
  // The native installer names the executable after its version.
  programPattern:
    /(^|\/)claude(\.exe)?$|\/claude-code\/cli\.m?js$|(^|\/claude\/versions\/)\d+\.\d+\.\d+$/,
  nonInteractivePattern: /^(-p|--print|mcp)( |$)/,
  inputBoxGuard: {
    type: 'inputBox',
    // A tall status line can separate the box's lower rule from the mode row.
    inputBoxPattern: '^(─)+$|^ +(-- [A-Z]+ -- )?(⏸|⏵⏵) ',
    // The last alternative is the exit message, which precedes a shell prompt.
    dialogPattern:
      'esc to cancel|enter to (confirm|select)|to navigate|^ *(❯ )?[0-9][.] (yes|no|cancel)(,|$)|claude --resume',
  },
  parseScreen: parseClaudeCodeScreen,
};
