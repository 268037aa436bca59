import type { SupportedAgent } from '../../types/agent';
import type { AgentDefinition } from './AgentDefinition';
import { CLAUDE_CODE_DEFINITION } from './claudeCode/claudeCodeDefinition';
import { CODEX_DEFINITION } from './codex/codexDefinition';

const AGENT_DEFINITIONS: Record<SupportedAgent, AgentDefinition> = {
  'claude-code': CLAUDE_CODE_DEFINITION,
  codex: CODEX_DEFINITION,
};

const SUPPORTED_AGENTS = Object.keys(AGENT_DEFINITIONS) as SupportedAgent[];

/** A POSIX extended regular expression that selects the `ps` rows worth passing to `identifyAgent`. */
export const AGENT_PROCESS_PATTERN = 'claude|codex';

const JAVASCRIPT_RUNTIME_PATTERN = /(^|\/)(node|nodejs|bun)$/;

export function getAgentDefinition(agent: SupportedAgent): AgentDefinition {
  return AGENT_DEFINITIONS[agent];
}

export function isSupportedAgent(agent: string): agent is SupportedAgent {
  return SUPPORTED_AGENTS.some((supportedAgent) => supportedAgent === agent);
}

/** `commandLine` is a pane's current command, or a line of `ps -o args`. */
export function identifyAgent(commandLine: string): SupportedAgent | undefined {
  const words = commandLine.trim().split(/\s+/);
  const programIndex = JAVASCRIPT_RUNTIME_PATTERN.test(words[0] ?? '')
    ? words.findIndex((word, index) => index > 0 && !word.startsWith('-'))
    : 0;
  const argumentText = words.slice(programIndex + 1).join(' ');
  return SUPPORTED_AGENTS.find((agent) => {
    const { programPattern, nonInteractivePattern } = AGENT_DEFINITIONS[agent];
    return (
      programPattern.test(words[programIndex] ?? '') && !nonInteractivePattern.test(argumentText)
    );
  });
}
