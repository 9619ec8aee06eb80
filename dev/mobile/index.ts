import '@expo/metro-runtime';

import { connectPhonePage } from './src/connect-phone-page.ts';
import { isolateHistory } from './src/isolate-history.ts';

if (window.parent !== window) isolateHistory();
connectPhonePage();
