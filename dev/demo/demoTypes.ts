import type { AgentStatus } from '../../src/types/agent';
import type { MultiplexerKind } from '../../src/types/host';
import type { AgentRequest, ToolCall } from '../agents/agentTypes';
import type { FollowUp } from '../agents/enableAutomaticReplies';
import type { AgentOptions } from '../agents/SimulatedAgent';

/** A message, or a tool call that has already run. */
export type ConversationStep = { type: 'user' | 'agent'; text: string } | ToolCall;

export interface AgentSpec extends Omit<AgentOptions, 'directory'> {
  conversation?: ConversationStep[];
  /** The state after the conversation. The default is `idle`. */
  state?: 'idle' | 'working' | AgentRequest;
  followUps?: FollowUp[];
  /** The agent writes neither a transcript nor a session file. */
  hasNoFiles?: boolean;
}

export interface PaneSpec {
  /** The default is `~`. */
  directory?: string;
  label?: string;
  agent?: AgentSpec;
  /** An agent that herdr reports and the app has no parser for. It exits on any input. */
  otherAgent?: { name: string; status: Exclude<AgentStatus, 'exited'>; screenText: string };
  /** Command lines that the pane's shell has already run. */
  shellHistory?: string[];
}

export interface LocatedPaneSpec extends PaneSpec {
  multiplexer: MultiplexerKind;
  /** A session or workspace name, then a window or tab name. */
  location: [string, string];
}

export interface DemoHostSpec {
  hostname: string;
  username: string;
  multiplexers: MultiplexerKind[];
  panes?: LocatedPaneSpec[];
}
