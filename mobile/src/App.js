import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from './components/ConfirmProvider';
import { ToastProvider } from './components/ToastProvider';
import { Navigation } from './navigation/Navigation';
import { ServicesContext } from './services/ServicesContext';
import { DataProvider } from './store/DataProvider';
import { ThemeProvider } from './theme';

export function App({ apiUrl, services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeProvider>
              <DataProvider apiUrl={apiUrl} tokenStore={services.tokenStore}>
                <ToastProvider>
                  <ConfirmProvider>
                    <Navigation />
                  </ConfirmProvider>
                </ToastProvider>
              </DataProvider>
            </ThemeProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
