import { expect, type Page } from '@playwright/test';

import terminalPage from '../../../src/generated/terminal.json';
import {
  parsePageMessage,
  type AppMessage,
  type PageMessage,
} from '../../../src/types/terminalMessages';
import { TerminalDriver } from './TerminalDriver';

/** The terminal page alone, behind the bridge that react-native-webview gives it on Android. */
export class StandalonePage {
  private constructor(
    readonly driver: TerminalDriver,
    private readonly messages: (PageMessage | undefined)[],
  ) {}

  static async open(page: Page): Promise<StandalonePage> {
    const messages: (PageMessage | undefined)[] = [];
    await page.exposeFunction('postMessageToTest', (json: string) => {
      messages.push(parsePageMessage(json));
    });
    await page.evaluate('window.ReactNativeWebView = { postMessage: postMessageToTest }');
    await page.setContent(terminalPage.html);

    const terminal = new StandalonePage(await TerminalDriver.create(page, page), messages);
    await expect.poll(() => terminal.listMessages('loaded')).toHaveLength(1);
    await terminal.send({ type: 'setAppearance', theme: 'dark', fontSize: 14 });
    await expect.poll(() => terminal.listMessages('resize')).not.toHaveLength(0);
    return terminal;
  }

  listMessages<Type extends PageMessage['type']>(type: Type) {
    return this.messages.filter(
      (message): message is Extract<PageMessage, { type: Type }> => message?.type === type,
    );
  }

  async send(message: AppMessage): Promise<void> {
    await this.driver.page.evaluate(
      (data) => void document.dispatchEvent(new MessageEvent('message', { data })),
      JSON.stringify(message),
    );
  }

  /** Resolves once the emulator has parsed `output`. */
  async write(output: string | Uint8Array): Promise<void> {
    const expectedCount = this.listMessages('outputParsed').length + 1;
    await this.send({ type: 'output', base64: Buffer.from(output).toString('base64') });
    await expect.poll(() => this.listMessages('outputParsed')).toHaveLength(expectedCount);
  }

  getInput(): string {
    return this.listMessages('input')
      .map(({ data }) => data)
      .join('');
  }

  async expectInput(expectedInput: string): Promise<void> {
    await expect.poll(() => this.getInput()).toBe(expectedInput);
  }
}
