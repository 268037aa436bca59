import type { Host } from './host';

/** The part of a host that the user enters. */
export interface HostInput extends Pick<
  Host,
  'name' | 'hostname' | 'port' | 'username' | 'authMethod' | 'keyId' | 'startDir'
> {
  /** Empty or undefined keeps the stored password. */
  password?: string;
  /** Undefined keeps the stored value. */
  isWatched?: boolean;
}
