import { render, screen } from '@testing-library/react-native';
import { Text, TextInput } from 'react-native';

import { Overlay } from './Overlay';
import { OverlayProvider } from './OverlayProvider';

function createTree(...overlayNames: string[]) {
  return (
    <OverlayProvider>
      <Text>Screen</Text>
      {overlayNames.map((name) => (
        <Overlay key={name} onClose={jest.fn()}>
          <TextInput testID={name} />
        </Overlay>
      ))}
    </OverlayProvider>
  );
}

const INCLUDE_HIDDEN = { includeHiddenElements: true };

/** The library's own check also honours `aria-modal`, which Android ignores. */
function isHiddenOnAndroid(element: typeof screen.root | null): boolean {
  if (!element) return false;
  const isHidden = element.props.importantForAccessibility === 'no-hide-descendants';
  return isHidden || isHiddenOnAndroid(element.parent);
}

beforeEach(() => jest.useFakeTimers());

test('only the topmost overlay is left for the screen reader of Android', () => {
  render(createTree('sheet', 'dialog'));

  expect(isHiddenOnAndroid(screen.getByText('Screen', INCLUDE_HIDDEN))).toBe(true);
  expect(isHiddenOnAndroid(screen.getByTestId('sheet', INCLUDE_HIDDEN))).toBe(true);
  expect(isHiddenOnAndroid(screen.getByTestId('dialog'))).toBe(false);
});

test('only the topmost overlay is modal for the screen reader of iOS', () => {
  render(createTree('sheet', 'dialog'));

  const overlays = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && props.role === 'dialog',
  );

  expect(overlays.map(({ props }) => props.accessibilityViewIsModal)).toEqual([false, true]);
});

test('the screen is accessible again after the last overlay has closed', () => {
  render(createTree('sheet'));

  screen.rerender(createTree());

  expect(isHiddenOnAndroid(screen.getByText('Screen'))).toBe(false);
});

test('an overlay keeps its views when the one under it closes', () => {
  render(createTree('sheet', 'dialog'));
  const input = screen.getByTestId('dialog');

  screen.rerender(createTree('dialog'));

  expect(screen.getByTestId('dialog') === input).toBe(true);
});
