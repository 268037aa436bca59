export interface NoticeEntry {
  name: string;
  version: string;
  /** An SPDX expression. */
  license: string;
  /** Index into `licenseTexts`. */
  textIndex: number;
}

export interface OpenSourceNotice {
  appVersion: string;
  /** The app first, then its dependencies by name. */
  entries: NoticeEntry[];
  /** Each distinct text once, since many packages share theirs. */
  licenseTexts: string[];
}
