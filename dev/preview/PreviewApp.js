import { App } from '../../mobile/src/App.js';
import { clipboard } from './services/clipboard.js';
import { HostedPage } from './services/HostedPage.js';
import { photoPicker } from './services/photoPicker.js';
import { createPush } from './services/push.js';
import { shapeTap } from './services/shapeTap.js';
import { tokenStore } from './services/tokenStore.js';

const services = { tokenStore, HostedPage, photoPicker, clipboard, push: createPush(), shapeTap };

export const PreviewApp = () => <App apiUrl={window.location.origin} services={services} />;
