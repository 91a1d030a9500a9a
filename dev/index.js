import { registerRootComponent } from 'expo';

import { BrowserApp } from '../office/BrowserApp';
import { startFakeFontScale } from './platform/fakeFontScale';
import { previewPlatform } from './platform/previewPlatform';

startFakeFontScale();
registerRootComponent(() => <BrowserApp platform={previewPlatform} lockName="windrow-preview" />);
