import isEqual from 'fast-deep-equal';

import type { PaneKey } from '../../types/pane';
import type { Draft, ImageAttachment } from '../../types/reply';
import type { SessionContext } from '../session/SessionContext';
import { answerPrompt, dismissPrompt } from './answerPrompt';
import type { PaneWriter } from './PaneWriter';
import { createKeyStep, planTextStep } from './planPromptStep';
import { prepareInputBox } from './prepareInputBox';
import { ReplyRejectedError } from './replyErrors';
import { isSlashCommand, padPlainText, padTextEnd, showsText } from './replyText';
import { hasHostDraft, type Message, type UnsubmittedMessage } from './unsubmittedMessage';
import { uploadImages } from './uploadImages';

type ProgressListener = (fraction: number) => void;

function isCommand({ text, imagePaths }: Message): boolean {
  return imagePaths.length === 0 && isSlashCommand(text);
}

/** An agent attaches an image only if its path is a paste of its own. */
function listPastes(message: UnsubmittedMessage): string[] {
  const { text, imagePaths, previousInputText } = message;
  if (text.trim() === '') return imagePaths;
  if (isCommand(message)) return [padTextEnd(text)];
  // The space keeps the text apart from an image or from a draft that was typed on the host.
  const isAppended = imagePaths.length > 0 || previousInputText !== '';
  return [...imagePaths, padPlainText(isAppended ? ` ${text}` : text)];
}

/** Only the pasted command tells a draft, which it would become part of, from a placeholder. */
async function assertCommandStandsAlone(
  writer: PaneWriter,
  command: UnsubmittedMessage,
): Promise<void> {
  if (command.previousInputText === '') return;
  await writer.captureScreen();
  const { inputText = '' } = writer.screen;
  if (hasHostDraft(command, inputText) && !showsText(inputText, command.text)) {
    throw new ReplyRejectedError('inputNotEmpty');
  }
}

/** Delivers drafts, and remembers what an attempt left behind so that a retry does not double it. */
export class MessageSender {
  private readonly unsubmittedMessages = new Map<PaneKey, UnsubmittedMessage>();
  private readonly submittedMessages = new Map<PaneKey, UnsubmittedMessage>();
  private readonly uploads = new Map<PaneKey, { previewUris: string[]; paths: string[] }>();

  constructor(
    private readonly context: SessionContext,
    private readonly createUuid: () => string,
  ) {}

  /** `draft.text` is normalized. If the snapshot shows a prompt, its `textDelivery` applies. */
  async sendDraft(writer: PaneWriter, draft: Draft, onProgress?: ProgressListener): Promise<void> {
    const { key: paneKey, prompt } = writer.target.pane;
    if (prompt?.textDelivery === 'unsupported') throw new ReplyRejectedError('inputBoxUnavailable');
    const imagePaths = await this.uploadOnce(paneKey, draft.images, onProgress);

    if (prompt?.textDelivery === 'answer') {
      // A dialog's field attaches nothing, so the agent gets the paths to read.
      const answer = padPlainText([draft.text, ...imagePaths].join(' ').trim());
      await answerPrompt(writer, (state) => planTextStep(state, answer));
    } else {
      if (prompt) await dismissPrompt(writer);
      await this.submitMessage(writer, { text: draft.text, imagePaths });
    }
    this.uploads.delete(paneKey);
  }

  /** An agent that is interrupted before it responds puts the last message back in its input box. */
  handleInterrupt(paneKey: PaneKey): void {
    const message = this.unsubmittedMessages.get(paneKey) ?? this.submittedMessages.get(paneKey);
    if (message) this.unsubmittedMessages.set(paneKey, message);
  }

  private async uploadOnce(
    paneKey: PaneKey,
    images: ImageAttachment[],
    onProgress?: ProgressListener,
  ): Promise<string[]> {
    if (images.length === 0) return [];
    const previewUris = images.map(({ previewUri }) => previewUri);
    const upload = this.uploads.get(paneKey);
    if (upload && isEqual(upload.previewUris, previewUris)) return upload.paths;
    const options = { createUuid: this.createUuid, onProgress };
    const paths = await uploadImages(this.context.getTransport(), images, options);
    this.uploads.set(paneKey, { previewUris, paths });
    return paths;
  }

  private async submitMessage(writer: PaneWriter, message: Message): Promise<void> {
    const paneKey = writer.target.pane.key;
    const earlier = this.unsubmittedMessages.get(paneKey);
    const { previousInputText, pastedCount } = await prepareInputBox(writer, message, earlier);

    const current = { ...message, previousInputText };
    this.unsubmittedMessages.set(paneKey, current);
    for (const text of listPastes(current).slice(pastedCount)) {
      await writer.writeToInputBox({ input: { type: 'paste', text }, isFinal: false });
    }
    if (isCommand(message)) await assertCommandStandsAlone(writer, current);
    await writer.writeToInputBox(createKeyStep('Enter', true));
    this.unsubmittedMessages.delete(paneKey);
    this.submittedMessages.set(paneKey, current);
  }
}
