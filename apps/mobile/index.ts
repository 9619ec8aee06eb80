import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { createProductionAdapters } from './src/adapters/production-adapters.ts';
import { startApp } from './src/start-app.ts';

const adapters = createProductionAdapters();
startApp(adapters);

// A voice request or a background task starts JavaScript without mounting the
// root, so the import below keeps every screen module out of that launch.
registerRootComponent(
  lazy(async () => {
    const { createAppRoot } = await import('./src/app-root.tsx');
    return { default: createAppRoot(adapters) };
  })
);
