/** The preview's entry point. It hands the fakes to the same App that a phone runs. */
import { createRoot } from 'react-dom/client';

import { App } from '@/App';

import { ControlPanel } from './ControlPanel';
import { createPreviewControls } from './controls';

const controls = createPreviewControls();
window.putlog = controls;

createRoot(document.getElementById('phone') as HTMLElement).render(
  <App device={controls.device} apiClient={controls.network} />,
);
createRoot(document.getElementById('panel') as HTMLElement).render(
  <ControlPanel controls={controls} />,
);
