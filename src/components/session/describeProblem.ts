import type { MultiplexerKind } from '../../types/host';
import type { MultiplexerProblem } from '../../types/session';

export function describeProblem(
  kind: MultiplexerKind,
  { code, serverName, versions }: MultiplexerProblem,
): { title: string; message: string } {
  const name = serverName ? `${kind} session “${serverName}”` : kind;
  switch (code) {
    case 'notRunning':
      return {
        title: `${name} is not running`,
        message: `It is installed. Start ${kind} on the host and its panes appear here.`,
      };
    case 'unsupportedVersion':
      return {
        title: `Update ${name}`,
        message: versions
          ? `This host has ${versions.installed}. Beckon needs ${versions.minimum} or later.`
          : 'Beckon needs a later version.',
      };
    case 'protocolMismatch':
      return {
        title: `${name} needs a restart`,
        message: `The running server and the installed ${kind} are different versions. Restart it on the host when its panes can be closed.`,
      };
    case 'malformedOutput':
      return {
        title: `Could not understand ${name}`,
        message: `Its answer was not what Beckon expects. Pull down to try again, or update ${kind}.`,
      };
    case 'commandFailed':
      return {
        title: `${name} did not answer`,
        message: 'What you see may be out of date. Pull down to try again.',
      };
  }
}
