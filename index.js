import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { defineBackgroundTask } from '@platform/phoneBackgroundTask';
import { phonePlatform } from '@platform/phonePlatform';
import { runBackgroundSync } from '@stores/backgroundSync';

import { App } from './src/App';

preventAutoHideAsync();
defineBackgroundTask(() => runBackgroundSync(phonePlatform));
registerRootComponent(() => <App platform={phonePlatform} />);
