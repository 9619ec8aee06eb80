import '@expo/metro-runtime';

import { connectPhonePage } from './src/connect-phone-page.ts';

connectPhonePage();
