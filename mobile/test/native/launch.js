import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { App } from '../../src/App';
import './nativeLibraries';

jest.mock('../../src/App', () => ({ App: jest.fn(() => null) }));

/** Starts the phone's entry point and returns the name it registers and the props it hands to the app. */
export function launch() {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [name, provideRoot] = register.mock.lastCall;
  const Root = provideRoot();
  render(<Root />);
  return { name, ...App.mock.lastCall[0] };
}
