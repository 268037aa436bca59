import type { ChatContent, RecordedInput } from '../../types/chat';
import type { DeliveryState, OutgoingMessage } from '../../types/reply';
import { DeliveryTracker } from './DeliveryTracker';

const END_POSITION = 100;

function createContent(recordedInputs: RecordedInput[], transcriptId = 'first'): ChatContent {
  return {
    kind: 'transcript',
    transcriptId,
    recordedInputs,
    endPosition: END_POSITION,
    messages: [],
    queuedMessages: [],
    olderMessages: 'none',
  };
}

function createMessage(
  text: string,
  deliveryState: DeliveryState = 'sent',
  id = 'a',
): OutgoingMessage {
  return { id, text, images: [], deliveryState };
}

function findDeliveredIds(
  messages: OutgoingMessage[],
  content: ChatContent,
  initialContent = createContent([]),
) {
  const tracker = new DeliveryTracker();
  tracker.findDeliveredIds(messages, initialContent);
  return tracker.findDeliveredIds(messages, content);
}

function createAppendedContent(text: string): ChatContent {
  return createContent([{ position: END_POSITION, text }]);
}

test('finds a message in a new record, whatever happened to its whitespace', () => {
  expect(
    findDeliveredIds([createMessage(' !a\r\n\tb ')], createAppendedContent('!a\n    b')),
  ).toEqual(['a']);
});

test('ignores an identical message from before it was sent', () => {
  const content = createContent([{ position: END_POSITION - 1, text: 'yes', at: Date.now() }]);

  expect(findDeliveredIds([createMessage('yes')], content)).toEqual([]);
});

test('uses a record for only one of two identical messages', () => {
  const messages = [createMessage('yes'), createMessage('yes', 'sent', 'b')];

  expect(findDeliveredIds(messages, createAppendedContent('yes'))).toEqual(['a']);
});

test.each([
  ['sent', ['a']],
  ['unknown', []],
] as const)('given a longer record and a message that is %s, finds %j', (state, expectedIds) => {
  expect(
    findDeliveredIds([createMessage('go', state)], createAppendedContent('a draft go')),
  ).toEqual(expectedIds);
});

test('never finds a message that was not sent', () => {
  expect(findDeliveredIds([createMessage('yes', 'notSent')], createAppendedContent('yes'))).toEqual(
    [],
  );
});

test('finds the first message of a session whatever the host’s clock says', () => {
  const content = createContent([{ position: 0, text: 'hello', at: 1 }]);

  expect(findDeliveredIds([createMessage('hello')], content, { kind: 'empty' })).toEqual(['a']);
});

test('ignores the old records of a transcript that was opened later', () => {
  const content = createContent([{ position: 2 * END_POSITION, text: 'yes', at: 1 }], 'resumed');

  expect(findDeliveredIds([createMessage('yes')], content)).toEqual([]);
});
