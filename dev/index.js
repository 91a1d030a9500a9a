import { registerRootComponent } from 'expo';

import { BrowserApp } from '../office/BrowserApp';
import { previewPlatform } from './platform/previewPlatform';

registerRootComponent(() => <BrowserApp platform={previewPlatform} lockName="windrow-preview" />);
