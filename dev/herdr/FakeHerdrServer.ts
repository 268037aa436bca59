import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer, type Server, type Socket } from 'node:net';
import path from 'node:path';

import { createTaskQueue } from '../../src/services/common/createTaskQueue';
import { LineDecoder } from '../../src/services/common/LineDecoder';
import type { CommandRequest, CommandResponse } from './cli';
import {
  formatError,
  formatJsonLine,
  formatSnapshotResult,
  formatSuccess,
  HerdrApiError,
  LATEST_PROTOCOL,
  LATEST_VERSION,
} from './herdrResponses';
import { PaneBackend } from './PaneBackend';
import { PANE_COMMAND_HANDLERS } from './paneCommands';
import { PaneTree, type PaneOptions } from './PaneTree';
import { serveSubscription } from './serveSubscription';
import { closeTerminalStream, TerminalController } from './TerminalController';

const DETECTION_INTERVAL_MS = 100;

/** One herdr session. It runs in the process of the test, which controls it through its fields. */
export class FakeHerdrServer {
  readonly tree: PaneTree;
  version = LATEST_VERSION;
  protocol = LATEST_PROTOCOL;
  /** Rewrites the output of `api snapshot`, to make it malformed or to add fields. */
  transformSnapshot = (output: string) => output;
  /** How many more terminal clients are refused with "has a read in progress". */
  busyRefusalCount = 0;
  /** The panes whose status each open subscription watches. */
  readonly subscriptions = new Map<Socket, string[]>();
  private readonly sockets = new Set<Socket>();
  private readonly controllers = new Map<string, TerminalController>();
  /** Shared, so that one controller restores a pane's size before the next one sets it. */
  private readonly terminalQueue = createTaskQueue();
  private server?: Server;
  private detectionTimer?: NodeJS.Timeout;

  constructor(
    readonly name: string,
    private readonly directory: string,
    environment: Record<string, string>,
  ) {
    this.tree = new PaneTree(new PaneBackend(directory, environment), environment.HOME ?? '/');
  }

  /** Returns the pane's id in the app, such as `default/w1:p1`. */
  async createPane(options: PaneOptions = {}): Promise<string> {
    const { paneId } = await this.tree.createPane(options);
    return `${this.name}/${paneId}`;
  }

  /** After `stop`, the panes keep their ids and get new terminal ids, as herdr restores them. */
  async start(): Promise<void> {
    await mkdir(this.directory, { recursive: true });
    await this.tree.backend.start();
    this.tree.renewTerminalIds();
    this.server = createServer({ allowHalfOpen: true }, (socket) => this.handleConnection(socket));
    await once(this.server.listen(path.join(this.directory, 'herdr.sock')), 'listening');
    this.scheduleDetection();
  }

  async stop(): Promise<void> {
    const { server } = this;
    if (!server) return;
    this.server = undefined;
    clearTimeout(this.detectionTimer);
    const closed = once(server.close(), 'close');
    for (const socket of this.sockets) socket.destroy();
    await closed;
    await this.tree.synchronize();
  }

  /** Closes every subscription, as herdr does to a reader that falls behind. */
  loseEvents(): void {
    for (const socket of this.subscriptions.keys()) {
      socket.end(formatError('events_lost', 'the subscriber fell behind'));
    }
    this.subscriptions.clear();
  }

  private scheduleDetection(): void {
    if (!this.server) return;
    this.detectionTimer = setTimeout(() => {
      void this.tree.synchronize().then(() => this.scheduleDetection());
    }, DETECTION_INTERVAL_MS);
  }

  private handleConnection(socket: Socket): void {
    const decoder = new LineDecoder();
    let controller: TerminalController | undefined;
    let hasRequest = false;
    const disconnect = () => (controller ? controller.detach() : socket.destroy());
    this.sockets.add(socket);
    socket.on('data', (bytes: Buffer) => {
      for (const line of decoder.decode(bytes)) {
        if (controller) controller.handleLine(line);
        else if (!hasRequest) controller = this.handleRequest(socket, JSON.parse(line) as object);
        hasRequest = true;
      }
    });
    socket.on('end', disconnect).on('error', disconnect);
    socket.on('close', () => {
      disconnect();
      this.sockets.delete(socket);
      this.subscriptions.delete(socket);
    });
  }

  private handleRequest(socket: Socket, request: object): TerminalController | undefined {
    if (!('command' in request)) {
      const paneIds = serveSubscription(this.tree, socket, request);
      if (paneIds) this.subscriptions.set(socket, paneIds);
      return undefined;
    }
    const commandRequest = request as CommandRequest;
    if (commandRequest.command.name === 'terminal session control') {
      return this.attachController(socket, commandRequest);
    }
    void this.runCommand(commandRequest)
      .then(
        (output): CommandResponse => ({ exitCode: 0, output }),
        (error: Error): CommandResponse => {
          const code = error instanceof HerdrApiError ? error.code : 'server_unavailable';
          return { exitCode: 1, output: formatError(code, error.message) };
        },
      )
      .then((response) => socket.end(JSON.stringify(response)));
    return undefined;
  }

  private async runCommand({ command, protocol }: CommandRequest): Promise<string> {
    const compatible = protocol === this.protocol;
    if (command.name === 'status server') {
      const { version } = this;
      return formatJsonLine({ status: 'running', running: true, version, compatible });
    }
    if (!compatible) {
      const message = `client protocol ${protocol} differs from server protocol ${this.protocol}`;
      throw new HerdrApiError('protocol_mismatch', message);
    }
    const handler = PANE_COMMAND_HANDLERS[command.name];
    if (handler) return handler(this.tree, command);
    await this.tree.synchronize();
    const result = formatSnapshotResult(this.tree.panes, this.version);
    return this.transformSnapshot(formatSuccess(result));
  }

  private attachController(socket: Socket, { command }: CommandRequest) {
    const { target, options } = command;
    const refuse = (reason: string) => void closeTerminalStream(socket, `terminal ${reason}`);
    const pane = this.tree.panes.find(({ paneId }) => paneId === target);
    if (!pane) return refuse(`session control failed: terminal target ${target} not found`);
    if (this.busyRefusalCount > 0) {
      this.busyRefusalCount -= 1;
      return refuse(`attach failed: terminal ${pane.terminalId} has a read in progress; retry`);
    }
    const owner = this.controllers.get(target);
    if (owner && !owner.isClosed) {
      if (!('--takeover' in options)) {
        return refuse(`attach failed: terminal ${pane.terminalId} already has an attached client`);
      }
      owner.close('terminal attach taken over');
    }
    const controller = new TerminalController(socket, this.tree.backend, pane, this.terminalQueue);
    this.controllers.set(target, controller);
    controller.start(Number(options['--cols'] ?? 120), Number(options['--rows'] ?? 40));
    return controller;
  }
}
