import type { Pane } from '../../types/pane';
import { getProgramName } from '../session/agentAppearance';

interface ComposerDescription {
  placeholder: string;
  /** Says what sending does, if that is more than sending a message. */
  sendNote?: string;
  canSend: boolean;
}

export function describeComposer(pane: Pane | undefined): ComposerDescription {
  if (!pane) return { placeholder: 'This pane was closed', canSend: false };
  const name = getProgramName(pane);
  if (pane.agentStatus === 'exited' || pane.agent === 'none') {
    return { placeholder: 'The agent has exited', canSend: false };
  }
  switch (pane.prompt?.textDelivery) {
    case undefined:
      return { placeholder: `Message ${name}…`, canSend: !pane.isMenuOpen };
    case 'answer':
      return {
        placeholder:
          pane.prompt.subject === 'plan' ? `Tell ${name} what to change…` : 'Type your own answer…',
        sendNote: 'Sends this as your answer.',
        canSend: true,
      };
    case 'denyThenMessage':
      return {
        placeholder: `Tell ${name} what to do instead…`,
        sendNote: 'Denies the request, then sends this.',
        canSend: true,
      };
    case 'unsupported':
      return {
        placeholder: 'Answer above first',
        sendNote: 'Answer above first. Your text stays here.',
        canSend: false,
      };
  }
}
