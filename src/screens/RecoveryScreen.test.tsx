import { fireEvent, render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { Text } from 'react-native';
import { RecoveryScreen } from './RecoveryScreen';

test('Restart renders the app again after a render error', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('render failed');
  });
  render(
    <ErrorBoundary FallbackComponent={RecoveryScreen}>
      <Content />
    </ErrorBoundary>,
  );
  Content.mockReturnValue(<Text>Home</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Restart Fanchant' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
