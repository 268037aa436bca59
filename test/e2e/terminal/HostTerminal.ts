import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import type { SshdFixture } from '../../../dev/sshd/startSshdFixture';
import { createNonce } from '../../../src/services/common/createNonce';
import { getButton, getRow } from '../support/locators';
import { REAL_HOST_NAME } from '../support/saveRealHost';
import { TerminalDriver } from './TerminalDriver';

const RECORDING_FILE_NAME = 'received-bytes';

/** The app's terminal on a real POSIX shell, observed through that shell and the host's files. */
export class HostTerminal {
  private constructor(
    readonly driver: TerminalDriver,
    private readonly sshd: SshdFixture,
  ) {}

  /** Starts from the Hosts screen. */
  static async openPane(page: Page, sshd: SshdFixture, paneTitle: string): Promise<HostTerminal> {
    await getRow(page, REAL_HOST_NAME).tap();
    await getRow(page, paneTitle).tap();
    return HostTerminal.waitForPrompt(page, sshd);
  }

  /** Waits for the terminal that is opening, and shows its keyboard. */
  static async waitForPrompt(page: Page, sshd: SshdFixture): Promise<HostTerminal> {
    const driver = await TerminalDriver.create(page);
    await expect(getButton(page, 'Esc')).toBeEnabled();
    await expect(driver.screen).toContainText(/[$#%]/);
    await driver.showKeyboard();
    return new HostTerminal(driver, sshd);
  }

  /** Runs `commandLine` and returns its standard output, trimmed. */
  async readOutput(commandLine: string): Promise<string> {
    const fileName = `output-${createNonce()}`;
    await this.driver.runCommand(`${commandLine} > ~/${fileName}`);
    await expect.poll(() => this.readHomeFile(fileName)).toMatch(/\n$/);
    return (await this.readHomeFile(fileName)).trim();
  }

  /** Returns the size that programs on the host see. */
  async readSize(): Promise<{ rowCount: number; columnCount: number }> {
    const [rowCount = 0, columnCount = 0] = (await this.readOutput('stty size'))
      .split(' ')
      .map(Number);
    return { rowCount, columnCount };
  }

  /** Prints `modeSequence`, in printf's notation, and then records every byte of input. */
  async startRecording(modeSequence = ''): Promise<void> {
    // The format keeps the awaited text out of the command's own echo.
    await this.driver.runCommand(
      `stty raw -echo; printf '${modeSequence}record%s' ing; cat > ~/${RECORDING_FILE_NAME}`,
    );
    await expect(this.driver.screen).toContainText('recording');
  }

  readRecording(): Promise<string> {
    return this.readHomeFile(RECORDING_FILE_NAME);
  }

  async expectRecording(expectedBytes: string): Promise<void> {
    await expect.poll(() => this.readRecording()).toBe(expectedBytes);
  }

  private readHomeFile(fileName: string): Promise<string> {
    return readFile(path.join(this.sshd.homeDirectory, fileName), 'utf8').catch(() => '');
  }
}
