import { registerRootComponent } from 'expo';

import { BrowserApp } from './BrowserApp';
import { createBrowserPlatform } from './platform/browserPlatform';

// The API server also serves this client.
const platform = createBrowserPlatform(window.location.origin);

registerRootComponent(() => <BrowserApp platform={platform} />);
