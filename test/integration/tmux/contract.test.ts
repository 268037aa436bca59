import { startScriptedAgent } from '../../../dev/agents/startScriptedAgent';
import { describeMultiplexerContract } from '../multiplexers/describeMultiplexerContract';
import { startPane } from './tmuxPanes';

describeMultiplexerContract('tmux', async (fixture) => ({
  startAgent: (agent, { groupName, name }) =>
    startScriptedAgent(fixture, { agent, sessionName: groupName, windowName: name }),

  startShell: ({ groupName, name }) =>
    startPane(fixture, ['new-session', '-d', '-s', groupName, '-n', name], 'sh', '-i')
      // new-session fails if the session exists.
      .catch(() =>
        startPane(fixture, ['new-window', '-d', '-t', `=${groupName}:`, '-n', name], 'sh', '-i'),
      ),
}));
