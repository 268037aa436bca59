import { createUnrecognizedPrompt } from './createUnrecognizedPrompt';

test('shows the last lines of the screen and offers no way to answer', () => {
  const history = 'earlier output\n'.repeat(100);

  const prompt = createUnrecognizedPrompt(`${history}Pick a workflow\r\n\n  > Fast  \n\n\n`);

  expect(prompt).toMatchObject({ options: [], textDelivery: 'unsupported' });
  expect(prompt.detail?.split('\n')).toHaveLength(6);
  expect(prompt.detail).toMatch(/Pick a workflow\n {2}> Fast$/);
});
