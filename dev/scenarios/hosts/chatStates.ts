import type { DemoHost } from '../../demo/DemoHost';
import type { ScenarioHost } from '../Scenario';
import { createTmuxPanes } from './createTmuxPanes';
import { DOCS_AGENT, TAX_TEST_AGENT } from './workstationAgents';

const EXIT_DELAY_MS = 2000;

/** Fails every command that names the transcript of the pane with `title`. */
function makeTranscriptUnreadable(host: DemoHost, title: string): void {
  const path = host.getPane(title).getTranscriptPath() ?? '';
  const { execHandlers, channelHandlers } = host.sshHost;
  for (const [name, handler] of execHandlers) {
    execHandlers.set(name, (command) =>
      command.args.includes(path) ? { exitCode: 1 } : handler(command),
    );
  }
  for (const [name, handler] of channelHandlers) {
    channelHandlers.set(name, (command, channel) => {
      if (!command.args.includes(path)) return handler(command, channel);
      channel.exit(1);
      return {};
    });
  }
}

/** The row of an exited agent opens its terminal, so the agent must exit while its chat is open. */
function exitOnceChatIsOpen(host: DemoHost, title: string): void {
  const pane = host.getPane(title);
  const { channelHandlers } = host.sshHost;
  const followTranscript = channelHandlers.get('follow-transcript');
  channelHandlers.set('follow-transcript', (command, channel) => {
    if (command.args.some((argument) => argument === pane.getTranscriptPath())) {
      host.scheduler.schedule(() => pane.agent?.exit(), EXIT_DELAY_MS);
    }
    return followTranscript?.(command, channel) ?? {};
  });
}

export const CHAT_STATES_HOST: ScenarioHost = {
  name: 'Chat states',
  hostname: 'chats.example.net',
  username: 'dev',
  multiplexers: ['herdr', 'tmux'],
  lastConnectedMinutesAgo: 5,
  panes: [
    ...createTmuxPanes('chats', {
      screen: { ...DOCS_AGENT, title: 'No transcript', hasNoFiles: true },
      empty: { agent: 'claude-code', title: 'Empty chat' },
      failed: { ...TAX_TEST_AGENT, title: 'Unreadable transcript', state: 'idle' },
      bypass: { ...TAX_TEST_AGENT, title: 'Bypass mode', mode: 'Bypass' },
      dialog: {
        ...TAX_TEST_AGENT,
        title: 'Unknown dialog',
        state: {
          type: 'unrecognized',
          text: 'A new version of the project’s plugin is available. Install it now?',
        },
      },
    }),
    {
      multiplexer: 'tmux',
      location: ['chats', 'exited'],
      directory: '~/chats',
      label: 'Exits',
      agent: { ...TAX_TEST_AGENT, state: 'idle' },
    },
    {
      multiplexer: 'herdr',
      location: ['tools', 'review'],
      label: 'Other agent',
      otherAgent: {
        name: 'opencode',
        status: 'blocked',
        screenText: 'Apply the changes to 3 files? (y/n)',
      },
    },
    {
      multiplexer: 'herdr',
      location: ['tools', 'lint'],
      directory: '~/tools',
      agent: {
        ...TAX_TEST_AGENT,
        title: 'Fix lint errors',
        state: { type: 'command', command: 'npm run lint -- --fix' },
      },
    },
  ],
  configure(host) {
    makeTranscriptUnreadable(host, 'Unreadable transcript');
    exitOnceChatIsOpen(host, 'Exits');
  },
};
