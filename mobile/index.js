import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { clipboard } from './src/services/native/clipboard';
import { HostedPage } from './src/services/native/HostedPage';
import { photoPicker } from './src/services/native/photoPicker';
import { createPush } from './src/services/native/push';
import { shapeTap } from './src/services/native/shapeTap';
import { tokenStore } from './src/services/native/tokenStore';

const services = { clipboard, HostedPage, photoPicker, push: createPush(), shapeTap, tokenStore };

function PhoneApp() {
  return <App apiUrl={process.env.BEEHIVE_API_URL} services={services} />;
}

AppRegistry.registerComponent(name, () => PhoneApp);
