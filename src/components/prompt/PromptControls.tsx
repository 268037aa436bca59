import { View } from 'react-native';

import { useDependencies } from '../../hooks/useDependencies';
import { useHostSession } from '../../hooks/useHostSession';
import { useIsReplyEnabled } from '../../hooks/useIsReplyEnabled';
import { useIsSettled } from '../../hooks/useIsSettled';
import type { PromptResponse } from '../../types/agent';
import type { BlockedPane } from '../../types/pane';
import { Button } from '../common/Button';
import { ChoiceChips } from './ChoiceChips';
import { DeclineLinks } from './DeclineLinks';
import { MultiSelectChips } from './MultiSelectChips';
import { PermissionChips } from './PermissionChips';
import { showReplyResult } from './showReplyResult';

interface PromptControlsProps {
  pane: BlockedPane;
  /** True on a card, which leaves out secondary choices and descriptions of short options. */
  isCompact?: boolean;
  /** Changes whenever the controls may have moved. */
  layoutKey?: string;
  onOpenTerminal(): void;
}

/** The chips of a prompt. Each is keyed by the prompt, so no press or sheet outlives it. */
export function PromptControls({
  pane,
  isCompact = false,
  layoutKey = '',
  onOpenTerminal,
}: PromptControlsProps) {
  const { prompt } = pane;
  const { deviceControls } = useDependencies();
  const { replies } = useHostSession(pane.hostId);
  const isReplyEnabled = useIsReplyEnabled(pane);
  // The detail is part of the key because it grows when the start of a tall prompt arrives.
  const isSettled = useIsSettled([layoutKey, prompt.id, prompt.detail].join());

  async function sendResponse(response: PromptResponse) {
    const result = await replies.sendPromptResponse(pane.key, prompt.id, response);
    if (result.status === 'sent') deviceControls.playHaptic('success');
    showReplyResult(result);
  }

  const chipProps = {
    prompt,
    isCompact,
    isDisabled: !isReplyEnabled || !isSettled,
    onRespond: (response: PromptResponse) => void sendResponse(response),
  };
  if (prompt.subject === 'unrecognized') {
    return (
      <Button variant="secondary" icon="terminal" label="Open terminal" onPress={onOpenTerminal} />
    );
  }
  if (prompt.kind === 'permission') return <PermissionChips key={prompt.id} {...chipProps} />;
  return (
    <View key={prompt.id}>
      {prompt.isMultiSelect ? <MultiSelectChips {...chipProps} /> : <ChoiceChips {...chipProps} />}
      {!isCompact && <DeclineLinks {...chipProps} />}
    </View>
  );
}
