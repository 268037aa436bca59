import type { ScreenState } from './ScreenState';
import { APP_STATES } from './states/appStates';
import { CHAT_STATES } from './states/chatStates';
import { HOST_STATES } from './states/hostStates';
import { KEY_STATES } from './states/keyStates';
import { PROMPT_STATES } from './states/promptStates';
import { SESSION_STATES } from './states/sessionStates';
import { TERMINAL_STATES } from './states/terminalStates';

/** The table behind both `npm run screenshots` and the accessibility audit. */
export const SCREEN_STATES: ScreenState[] = [
  ...APP_STATES,
  ...HOST_STATES,
  ...KEY_STATES,
  ...SESSION_STATES,
  ...PROMPT_STATES,
  ...CHAT_STATES,
  ...TERMINAL_STATES,
];
