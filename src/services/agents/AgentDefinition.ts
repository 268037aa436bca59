import type { ScreenState } from '../../types/agentScreen';
import type { WriteGuard } from '../../types/paneWrite';

export type InputBoxGuard = Extract<WriteGuard, { type: 'inputBox' }>;

export interface AgentDefinition {
  displayName: string;
  hasModeButton: boolean;
  /** Matches the path of the agent's executable, or of the script that a JavaScript runtime runs. */
  programPattern: RegExp;
  /** Matches the arguments of a run that has no interactive screen. */
  nonInteractivePattern: RegExp;
  inputBoxGuard: InputBoxGuard;
  /** `lines` have no trailing whitespace, and the last one is not empty. */
  parseScreen(lines: string[], paneTitle: string): ScreenState;
}
