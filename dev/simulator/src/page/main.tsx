import './base.css';

import { createRoot } from 'react-dom/client';

import { shareClipboard } from './phone/share-clipboard.ts';
import { SimulatorPage } from './simulator-page.tsx';
import { connectToSimulator } from './simulator-store.ts';

connectToSimulator();
shareClipboard();
createRoot(document.body.appendChild(document.createElement('div'))).render(
  <SimulatorPage />
);
