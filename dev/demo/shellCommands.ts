interface ShellContext {
  directory: string;
  username: string;
}

const FIXED_OUTPUTS: Record<string, string> = {
  ls: 'README.md  db  package.json  src  test',
  'git status': '## archive-projects\n M db/schema.ts\n?? db/0042_archive.sql',
  'git log':
    '4e1b9c2 Index projects by owner\n90d27af Return 404 for an unknown project\n1c6f3d8 Add the projects table',
  'npm test': '\n PASS projects.test.ts (18)\n PASS archive.test.ts (6)\n\n Tests  24 passed',
  'npm run dev': '\n  ready in 412 ms\n\n  Local: http://localhost:5173/\n',
  help: 'This shell is simulated. It knows cd, claude, clear, codex, date, echo, exit, git log, git status, ls, npm test, pwd, seq and whoami.',
};
const MAX_SEQUENCE_LENGTH = 1000;

/** Returns the output of a command that leaves the shell's state unchanged. */
export function runShellCommand(words: string[], { directory, username }: ShellContext): string {
  const [name, ...args] = words;
  switch (name) {
    case 'echo':
      return args.join(' ').replace(/["']/g, '');
    case 'pwd':
      return directory;
    case 'whoami':
      return username;
    case 'date':
      return new Date().toUTCString();
    case 'seq': {
      const length = Math.min(Number(args[0]), MAX_SEQUENCE_LENGTH);
      return Array.from({ length }, (_, index) => index + 1).join('\n');
    }
    default: {
      const entry = Object.entries(FIXED_OUTPUTS).find(([prefix]) =>
        `${words.join(' ')} `.startsWith(`${prefix} `),
      );
      return entry?.[1] ?? `${name}: command not found (try help)`;
    }
  }
}
