import type { AgentKind, AgentMode, AgentPrompt, AgentStatus } from './agent';
import type { MultiplexerKind } from './host';

export type ContainerKind = 'herdr-workspace' | 'herdr-tab' | 'tmux-session' | 'tmux-window';

export interface Container {
  id: string;
  kind: ContainerKind;
  name: string;
  /** Undefined for a workspace or a session. */
  parentId?: string;
  /** Empty for a workspace or a session. A linked tmux window repeats its panes in each session. */
  paneIds: string[];
}

/** The fields of a pane that its multiplexer reports and the screens show unchanged. */
export interface PaneDescription {
  /** Unique within the multiplexer on one host, such as `%3`. */
  id: string;
  /** The first tab or window that contains the pane. */
  containerId: string;
  title: string;
  /** `workspace › tab` or `session:window`. */
  locationLabel: string;
  /** The foreground command, or an empty string if the multiplexer does not report it. */
  command: string;
  /** The working directory, with the home directory abbreviated to `~`. */
  directory: string;
  agent: AgentKind;
  /** The multiplexer's name for an agent of kind `other`. */
  agentName?: string;
  /** The agent's session id, if the multiplexer or the agent's state file reports it. */
  agentSessionId?: string;
  active: boolean;
}

/** Identifies a pane across hosts, multiplexers and server restarts. */
export type PaneKey = string;

export interface Pane extends PaneDescription {
  key: PaneKey;
  hostId: string;
  multiplexer: MultiplexerKind;
  /** `idle` for a pane that has no agent. */
  agentStatus: AgentStatus;
  /** The last mode read from the screen; kept while a dialog hides the footer. */
  mode?: AgentMode;
  prompt?: AgentPrompt;
  hasInputBox: boolean;
  /** A menu that the user opened, such as a model picker, is on screen. */
  isMenuOpen: boolean;
  /** The agent finished a turn since the user last opened the pane. */
  hasUnseenCompletion: boolean;
}

export interface BlockedPane extends Pane {
  prompt: AgentPrompt;
}
