import { act, render, screen } from '@testing-library/react-native';
import { Image, StyleSheet } from 'react-native';

import { createFakeDependencies } from '../../../../dev/fakes/createFakeDependencies';
import { pressButton, pressControl } from '../../../../test/screens/interactions';
import { DependenciesContext } from '../../../hooks/useDependencies';
import { MarkdownView } from './MarkdownView';

async function renderMarkdown(text: string) {
  const dependencies = createFakeDependencies();
  render(
    <DependenciesContext value={dependencies}>
      <MarkdownView text={text} />
    </DependenciesContext>,
  );
  // Lets the icon font load.
  await act(async () => {});
  return dependencies;
}

test.each([
  ['a heading', '## Cause', 'Cause'],
  ['the start number of a list', '3. third', '3.'],
  ['a nested list', '- outer\n  - inner', 'inner'],
  ['a task without its brackets', '- [x] ship\n\n- [ ] test', 'ship'],
  ['a quote', '> quoted', 'quoted'],
  ['a table cell', '| a |\n|---|\n| **cell** |', 'cell'],
  ['entities and escapes', 'a &amp; b \\* c', 'a & b * c'],
  ['code literally', '`a &amp; <b>`', 'a &amp; <b>'],
  ['HTML as text', '<script>alert(1)</script>', '<script>alert(1)</script>'],
  ['quotes that nest too deeply', `${'>'.repeat(8000)} deep`, /deep/],
])('shows %s', async (_, markdown, expectedText) => {
  await renderMarkdown(markdown);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each(['https://example.com/a', 'mailto:dev@example.com'])('opens the link %s', async (url) => {
  const { deviceControls } = await renderMarkdown(`[open](${url})`);

  await pressControl('link', 'open');

  expect(deviceControls.openedUrls).toEqual([url]);
});

test.each(['javascript:alert(1)', 'tel:123', 'src/app.ts'])(
  'shows a link to %s as text',
  async (url) => {
    await renderMarkdown(`[open](${url})`);

    expect(screen.getByText('open')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  },
);

test('shows a remote image as a link', async () => {
  await renderMarkdown('![chart](https://example.com/a.png)');

  expect(screen.getByRole('link', { name: 'Image: chart' })).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test('copies a code block', async () => {
  const { clipboard } = await renderMarkdown('```sh\nnpm ci\nnpm test\n```');

  await pressButton('Copy code');

  expect(clipboard.text).toBe('npm ci\nnpm test');
});

test('the address of a link does not widen its table column', async () => {
  await renderMarkdown('| Docs | Size |\n|---|---|\n| [4 KB](https://example.com/limits) | 8 KB |');

  const { width } = StyleSheet.flatten(screen.getByText('Size').props.style);
  expect(screen.getByText('Docs')).toHaveStyle({ width });
});
