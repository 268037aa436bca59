interface CommandSyntax {
  positionalCount?: number;
  /** The arguments after the positional ones are text, even if they start with a dash. */
  hasText?: boolean;
  options?: string[];
  flags?: string[];
}

/** The part of herdr's documented CLI that the fake implements. It rejects everything else. */
const COMMANDS = {
  '--version': {},
  'session list': { flags: ['--json'] },
  'status server': { flags: ['--json'] },
  'remote-api-bridge': { flags: ['--check'] },
  'api snapshot': {},
  'pane read': { positionalCount: 1, options: ['--source', '--lines', '--format'] },
  'pane process-info': { options: ['--pane'] },
  'pane send-keys': { positionalCount: 1, hasText: true },
  'pane send-text': { positionalCount: 1, hasText: true },
  'pane rename': { positionalCount: 1, hasText: true },
  'pane close': { positionalCount: 1 },
  'pane split': { positionalCount: 1, options: ['--direction', '--cwd'], flags: ['--no-focus'] },
  'tab create': { options: ['--workspace', '--label', '--cwd'], flags: ['--no-focus'] },
  'workspace create': { options: ['--label', '--cwd'], flags: ['--no-focus'] },
  'terminal session control': {
    positionalCount: 1,
    options: ['--cols', '--rows'],
    flags: ['--takeover'],
  },
} satisfies Record<string, CommandSyntax>;

export type CommandName = keyof typeof COMMANDS;

export interface CommandLine {
  sessionName: string;
  name: CommandName;
  target: string;
  text: string[];
  /** A flag that is present has the empty string as its value. */
  options: Partial<Record<string, string>>;
}

export class UsageError extends Error {}

/** Like herdr, takes the global options from anywhere in the command line, even from text. */
function extractSessionName(args: string[]): { sessionName: string; commandArgs: string[] } {
  const queue = [...args];
  const commandArgs: string[] = [];
  let sessionName: string | undefined = 'default';
  for (let arg = queue.shift(); arg !== undefined; arg = queue.shift()) {
    if (arg === '--session') sessionName = queue.shift();
    else if (arg.startsWith('--session=')) sessionName = arg.slice('--session='.length);
    else if (/^--(handoff$|remote(-keybindings)?($|=))/.test(arg)) {
      throw new UsageError(`${arg} can only be used with the default launch command`);
    } else commandArgs.push(arg);
  }
  if (!sessionName || !/^[\w.-]{1,64}$/.test(sessionName)) {
    throw new UsageError(`invalid session name: ${sessionName}`);
  }
  return { sessionName, commandArgs };
}

export function parseCommandLine(args: string[]): CommandLine {
  const { sessionName, commandArgs } = extractSessionName(args);
  const name = (Object.keys(COMMANDS) as CommandName[]).find((candidate) =>
    candidate.split(' ').every((word, index) => commandArgs[index] === word),
  );
  if (!name) throw new UsageError(`unknown command: ${commandArgs.join(' ')}`);

  const syntax: CommandSyntax = COMMANDS[name];
  const queue = commandArgs.slice(name.split(' ').length);
  const [target = ''] = queue.splice(0, syntax.positionalCount ?? 0);
  const text = syntax.hasText ? queue.splice(0) : [];
  if ((syntax.positionalCount && !target) || (syntax.hasText && text.length === 0)) {
    throw new UsageError(`missing argument of ${name}`);
  }

  const options: CommandLine['options'] = {};
  for (let arg = queue.shift(); arg !== undefined; arg = queue.shift()) {
    if (syntax.flags?.includes(arg)) options[arg] = '';
    else if (syntax.options?.includes(arg) && queue.length > 0) options[arg] = queue.shift();
    else throw new UsageError(`unknown option of ${name}: ${arg}`);
  }
  return { sessionName, name, target, text, options };
}
