import fc from 'fast-check';

import { listTranscriptRecordings } from '../../../test/support/transcriptRecords';
import { parseTranscript } from './parseTranscript';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 40 };

/** Replaces the values of the JSON `line` whose visit number `shouldReplace` accepts. */
function replaceValues(line: string, shouldReplace: (index: number) => boolean, value: unknown) {
  let index = 0;
  return JSON.stringify(
    JSON.parse(line, (_, original) => (shouldReplace(index++) ? value : original)),
  );
}

describe.each(listTranscriptRecordings())('$agent $fileName', ({ agent, text }) => {
  const messages = parseTranscript(agent, text);
  const lines = text.trimEnd().split('\n');

  test('reads a file with a byte order mark and CRLF like a clean one', () => {
    expect(parseTranscript(agent, `\uFEFF${text.replaceAll('\n', '\r\n')}`)).toEqual(messages);
  });

  test('gives a truncated file the first messages of the whole file', () => {
    const property = fc.property(fc.nat(text.length), (length) => {
      const ids = parseTranscript(agent, text.slice(0, length)).map(({ id }) => id);
      expect(ids).toEqual(messages.slice(0, ids.length).map(({ id }) => id));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('loses no message to a bad or unknown line', () => {
    const badLine = fc.oneof(fc.string(), fc.json());
    const property = fc.property(fc.nat(lines.length), badLine, (index, line) => {
      const mutatedText = [...lines.slice(0, index), line, ...lines.slice(index)].join('\n');
      const texts = parseTranscript(agent, mutatedText).map((message) => message.text);
      expect(texts).toEqual(messages.map((message) => message.text));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('returns messages with text when fields have arbitrary types', () => {
    const property = fc.property(
      fc.integer({ min: 3, max: 30 }),
      fc.jsonValue(),
      (period, value) => {
        const shouldReplace = (index: number) => index % period === period - 1;
        const mutatedLines = lines.map((line) => replaceValues(line, shouldReplace, value));
        for (const message of parseTranscript(agent, mutatedLines.join('\n'))) {
          expect(typeof message.text).toBe('string');
        }
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
