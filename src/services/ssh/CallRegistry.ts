import { SshError, type SshErrorCode } from './SshError';

export interface CallOptions {
  /** Identifies the call in error messages, so it must not contain a secret. */
  name: string;
  timeoutMs: number;
  /** Replaces the code that a timeout or a disconnection would otherwise have. */
  abortCode?: SshErrorCode;
}

export interface Call {
  /** True once the call has been rejected. Its action must then send nothing more. */
  readonly isAborted: boolean;
  /** Rejects the call, unless it has settled. */
  abort(error: SshError): void;
  onAbort(listener: () => void): void;
  /** Records that the host may have received the request, which rules out `notStarted`. */
  markSent(): void;
  /** Starts the timeout again, for a long call that has made progress. */
  restartTimeout(): void;
}

/** The pending calls of one connection. Rejects each at its timeout or when the connection ends. */
export class CallRegistry {
  private readonly interruptHandlers = new Set<() => void>();
  private isClosed = false;

  run<Value>(options: CallOptions, action: (call: Call) => Promise<Value>): Promise<Value> {
    const { name, timeoutMs, abortCode } = options;
    return new Promise((resolve, reject) => {
      const abortListeners: (() => void)[] = [];
      let timer: ReturnType<typeof setTimeout> | undefined;
      let state: 'pending' | 'resolved' | 'aborted' = 'pending';
      let isSent = false;

      const settle = (finalState: typeof state) => {
        state = finalState;
        clearTimeout(timer);
        this.interruptHandlers.delete(interrupt);
      };
      const abort = (error: SshError) => {
        if (state !== 'pending') return;
        settle('aborted');
        reject(error);
        abortListeners.forEach((listener) => listener());
      };
      const abortWithCode = (codeIfSent: SshErrorCode, reason: string) => {
        const code = abortCode ?? (isSent ? codeIfSent : 'notStarted');
        abort(new SshError(code, `${name} failed: ${reason}`));
      };
      const interrupt = () => abortWithCode('interrupted', 'the connection ended');
      const restartTimeout = () => {
        if (state !== 'pending') return;
        clearTimeout(timer);
        timer = setTimeout(() => abortWithCode('timeout', `${timeoutMs} ms elapsed`), timeoutMs);
      };

      if (this.isClosed) return interrupt();
      this.interruptHandlers.add(interrupt);
      restartTimeout();
      action({
        get isAborted() {
          return state === 'aborted';
        },
        abort,
        onAbort: (listener) => (state === 'aborted' ? listener() : abortListeners.push(listener)),
        markSent: () => (isSent = true),
        restartTimeout,
      }).then(
        (value) => {
          if (state === 'pending') settle('resolved');
          resolve(value);
        },
        // The text of a foreign error is left out, because it could quote a credential.
        (error: unknown) =>
          error instanceof SshError
            ? abort(error)
            : abortWithCode('interrupted', 'the SSH client reported an error'),
      );
    });
  }

  /** Rejects the pending calls and every later one. */
  close(): void {
    this.isClosed = true;
    this.interruptHandlers.forEach((interrupt) => interrupt());
  }
}
