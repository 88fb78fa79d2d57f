import { render } from '@testing-library/react-native';
import { App } from '../../src/App';
import { loadEntryPoint } from './phone';

jest.mock('../../src/App', () => ({ App: jest.fn(() => null) }));

/** Starts the phone's entry point and returns the name it registers and the props it hands to the app. */
export function launch() {
  const { name, Root } = loadEntryPoint();
  render(<Root />);
  return { name, ...App.mock.lastCall[0] };
}
