import type { AnyAuthMethod, AuthenticationType, NextAuthHandler } from 'ssh2';

import type { SshCredential } from '../../types/host';

/**
 * Chooses the requests of one login. The credential goes first, so the usual login takes one round
 * trip. A password is offered for checking only once, since failures count towards a lockout.
 */
export class Authenticator {
  hasFailedAttempt = false;
  private readonly attemptedMethods = new Set<AuthenticationType>();

  constructor(
    private readonly username: string,
    private readonly credential: SshCredential,
    private readonly sendRequest: NextAuthHandler,
    private readonly onRefused: () => void,
  ) {}

  start(): void {
    const { username, credential } = this;
    this.attemptMethod(
      credential.type === 'key'
        ? { type: 'publickey', username, key: credential.privateKey }
        : { type: 'password', username, password: credential.password },
    );
  }

  /** `allowedMethods` is the list in the host's failure message. */
  handleFailure(allowedMethods: readonly AuthenticationType[]): void {
    const { username, credential } = this;
    this.hasFailedAttempt = true;
    if (this.attemptedMethods.has('none')) return this.onRefused();

    const needsPrompt =
      allowedMethods.includes('keyboard-interactive') &&
      !allowedMethods.includes('password') &&
      !this.attemptedMethods.has('keyboard-interactive');
    if (credential.type === 'password' && needsPrompt) this.attemptPrompt(credential.password);
    // A host that accepts `none` does not list it (RFC 4252, section 5.2).
    else this.attemptMethod({ type: 'none', username });
  }

  private attemptPrompt(password: string): void {
    let hasAnswered = false;
    this.attemptMethod({
      type: 'keyboard-interactive',
      username: this.username,
      prompt: (_name, _instructions, _language, prompts, respond) => {
        // Any other prompt asks for something else, such as a one-time code or a new password.
        if (hasAnswered || prompts.length !== 1 || prompts[0]?.echo) return this.onRefused();
        hasAnswered = true;
        respond([password]);
      },
    });
  }

  private attemptMethod(method: AnyAuthMethod): void {
    this.attemptedMethods.add(method.type);
    this.sendRequest(method);
  }
}
