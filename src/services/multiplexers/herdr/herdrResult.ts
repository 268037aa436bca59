import type { z } from 'zod/v4';

import type { ExecResult } from '../../ssh/SshTransport';
import { MultiplexerError } from '../Multiplexer';
import { DIRECTORY_NOT_FOUND_EXIT_CODE } from '../startDirectory';
import { findApiError, parseWithSchema } from './herdrSchemas';

export function createCommandError(result: ExecResult): MultiplexerError {
  if (result.exitCode === DIRECTORY_NOT_FOUND_EXIT_CODE) {
    return new MultiplexerError('directoryNotFound', 'startDirectory cannot be entered');
  }
  const error = findApiError(result.stderr.split('\n'));
  return new MultiplexerError(
    error?.code === 'pane_not_found' ? 'paneNotFound' : 'commandFailed',
    `herdr exited with code ${result.exitCode}: ${error?.code ?? 'no error response'}`,
  );
}

/** Throws a `MultiplexerError` unless `stdout` is a response that matches `schema`. */
export function parseResponse<Schema extends z.ZodType>(
  schema: Schema,
  stdout: string,
): z.output<Schema> {
  const response = parseWithSchema(schema, stdout);
  if (response === undefined) {
    throw new MultiplexerError('commandFailed', 'The herdr response does not match its schema');
  }
  return response;
}
