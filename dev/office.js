import { registerRootComponent } from 'expo';

import { BrowserApp } from '../office/BrowserApp';
import { getDevApiUrl } from './platform/devApiUrl';
import { createBrowserPlatform } from '../office/platform/browserPlatform';

const platform = createBrowserPlatform(getDevApiUrl());

registerRootComponent(() => <BrowserApp platform={platform} />);
