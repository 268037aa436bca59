import { StyleSheet, View } from 'react-native';

import type { TerminalEndStatus } from '../../services/terminal/TerminalSession';
import { colors } from '../../theme';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { StateView } from '../common/StateView';
import { HostLoadingView } from '../session/HostLoadingView';

interface EndDescription {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
}

const PANE_DESCRIPTIONS: Record<TerminalEndStatus, EndDescription> = {
  paneClosed: {
    icon: 'x-square',
    title: 'This pane was closed',
    message: 'Its program ended, or it was closed.',
    actionLabel: 'Choose another pane',
  },
  detached: {
    icon: 'log-out',
    title: 'Terminal detached',
    message: 'Another device took over or selected a different pane. This pane is still running.',
    actionLabel: 'Attach again',
  },
  inUse: {
    icon: 'users',
    title: 'This pane is in use',
    message: 'Another client has its terminal open. Taking over disconnects that client.',
    actionLabel: 'Take over',
  },
  failed: {
    icon: 'alert-triangle',
    title: 'The terminal is not available',
    message: 'The host did not open it, or ended it unexpectedly.',
    actionLabel: 'Try again',
  },
};

const SHELL_ENDED_DESCRIPTION: EndDescription = {
  icon: 'terminal',
  title: 'The shell ended',
  message: 'You are still connected to the host.',
  actionLabel: 'Start a new shell',
};

interface TerminalStatusViewProps {
  hostId: string;
  status: TerminalEndStatus | 'connecting';
  isPlainShell: boolean;
  onAttachAgain(): void;
  onOpenSwitcher(): void;
}

/** Covers the terminal with the reason why it is not attached, and the next step. */
export function TerminalStatusView({
  hostId,
  status,
  isPlainShell,
  onAttachAgain,
  onOpenSwitcher,
}: TerminalStatusViewProps) {
  if (status === 'connecting') {
    return (
      <View style={styles.cover}>
        <HostLoadingView hostId={hostId} title="Opening the terminal" />
      </View>
    );
  }
  const hasShellEnded = status === 'paneClosed' && isPlainShell;
  const offersSwitcher = status === 'paneClosed' && !isPlainShell;
  const { actionLabel, ...description } = hasShellEnded
    ? SHELL_ENDED_DESCRIPTION
    : PANE_DESCRIPTIONS[status];
  return (
    <View style={styles.cover}>
      <StateView {...description} isError={status === 'failed'}>
        <Button label={actionLabel} onPress={offersSwitcher ? onOpenSwitcher : onAttachAgain} />
      </StateView>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
});
