import './base.css';

import { createRoot } from 'react-dom/client';

import { SimulatorPage } from './simulator-page.tsx';
import { connectToSimulator } from './simulator-store.ts';

connectToSimulator();
createRoot(document.body.appendChild(document.createElement('div'))).render(
  <SimulatorPage />
);
