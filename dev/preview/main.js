import { createRoot } from 'react-dom/client';

// On a wide window the app runs in a phone-sized iframe, so its dialogs and measurements stay a phone's.
const hasRoomForPanel = window.self === window.top && window.matchMedia('(min-width: 860px)').matches;

const root = createRoot(document.getElementById('root'));

if (hasRoomForPanel) {
  import('./panel/Workbench.js').then(({ Workbench }) => root.render(<Workbench />));
} else {
  import('./PreviewApp.js').then(({ PreviewApp }) => root.render(<PreviewApp />));
}
