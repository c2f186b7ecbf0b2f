import './src/shell/configureZod';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { createPlatform } from './src/platform/createPlatform';
import { App } from './src/shell/App';

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { createPlatform }));
