// Runs a simulated agent in a real terminal. The only argument is `ProgramOptions` as JSON.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { dirname } from 'node:path';

import { createSessionFile, getSessionFilePath } from './claudeCode/createSessionFile';
import {
  type ControlCommand,
  type ControlReport,
  openControlChannel,
  type ProgramOptions,
} from './controlProtocol';
import { createNodeEnvironment } from './createNodeEnvironment';
import { enableAutomaticReplies } from './enableAutomaticReplies';
import {
  CLEAR_SCREEN,
  ENTER_AGENT_MODES,
  EXIT_AGENT_MODES,
  formatFrame,
  SPINNER_INTERVAL_MS,
} from './formatFrame';
import { SimulatedAgent } from './SimulatedAgent';

const ENTER_ALTERNATE_SCREEN = '\x1b[?1049h';
const EXIT_ALTERNATE_SCREEN = '\x1b[?1049l';

const options = JSON.parse(process.argv[2] ?? '') as ProgramOptions;
const agent = new SimulatedAgent(
  options,
  createNodeEnvironment(options.homeDirectory, options.agent === 'codex'),
);
const { usesAlternateScreen, processName } = agent.profile;
const sessionFilePath = getSessionFilePath(options.homeDirectory, process.pid);
const socket = connect(options.controlSocketPath);
const sendReport = openControlChannel<ControlCommand, ControlReport>(socket, handleCommand);

let drawnFrame = '';
let drawnAt = 0;
let writtenSessionKey = '';

function updateSessionFile(): void {
  const sessionKey = JSON.stringify(createSessionFile(agent, process.pid, 0)) ?? '';
  if (sessionKey === writtenSessionKey) return;
  writtenSessionKey = sessionKey;
  const content = createSessionFile(agent, process.pid, Date.now());
  if (!content) return rmSync(sessionFilePath, { force: true });
  mkdirSync(dirname(sessionFilePath), { recursive: true });
  writeFileSync(sessionFilePath, JSON.stringify(content));
}

function draw(): void {
  if (agent.getStatus() === 'exited') return;
  const title = agent.getTitle();
  const rows = agent.render({ columnCount: process.stdout.columns, rowCount: process.stdout.rows });
  const frame = (title === undefined ? '' : `\x1b]2;${title}\x07`) + formatFrame(rows);
  updateSessionFile();
  if (frame === drawnFrame) return;
  drawnFrame = frame;
  drawnAt = Date.now();
  process.stdout.write(frame);
}

function applyCommand(command: ControlCommand): void {
  switch (command.type) {
    case 'showPrompt':
    case 'queuePrompt':
      return agent[command.type](command.request);
    case 'setWorking':
    case 'exit':
      return agent[command.type]();
    case 'setIdle':
      return agent.setIdle(command.replyText);
    case 'appendEntry':
      return agent.conversation.append(command.entry);
    case 'synchronize':
      return;
  }
}

function handleCommand(command: ControlCommand): void {
  applyCommand(command);
  draw();
  const { sessionId } = agent.state;
  const transcriptPath = agent.profile.getTranscriptPath(agent.state);
  sendReport({
    type: 'acknowledgement',
    state: { processId: process.pid, sessionId, transcriptPath, drawnAt },
  });
}

function restoreTerminal(): void {
  rmSync(sessionFilePath, { force: true });
  const restoreScreen = usesAlternateScreen ? EXIT_ALTERNATE_SCREEN : CLEAR_SCREEN;
  process.stdout.write(`\x1b]2;\x07${restoreScreen}${EXIT_AGENT_MODES}`);
}

process.title = processName;
process.stdin.setRawMode(true).setEncoding('utf8');
process.stdout.write((usesAlternateScreen ? ENTER_ALTERNATE_SCREEN : '') + ENTER_AGENT_MODES);

process.stdin.on('data', (text: string) => {
  sendReport({ type: 'input', text });
  agent.write(text);
});
process.stdout.on('resize', () => {
  drawnFrame = '';
  draw();
});
socket.on('close', () => {
  restoreTerminal();
  process.exit(0);
});
agent.changeListeners.add(draw);
agent.eventListeners.add((event) => {
  sendReport({ type: 'event', event: { ...event, at: Date.now() } });
  if (event.type === 'exited') setImmediate(() => socket.end());
});
if (options.replyDelayMs !== undefined) {
  enableAutomaticReplies(agent, (task) => setTimeout(task, options.replyDelayMs));
}
setInterval(() => agent.state.turnStartedAt === undefined || draw(), SPINNER_INTERVAL_MS);
