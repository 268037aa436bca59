import { render, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/screens/interactions';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

test('offers a way back from a screen that threw', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('Render failure');
    return <Text>Hosts</Text>;
  }
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  await screen.findByText('Something went wrong');
  shouldThrow = false;

  await pressButton('Back to Hosts');

  expect(screen.getByText('Hosts')).toBeOnTheScreen();
});
