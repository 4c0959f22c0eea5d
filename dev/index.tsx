import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { BrowserPreview } from './preview/BrowserPreview';
import { PhoneApp } from './PhoneApp';

registerRootComponent(Platform.OS === 'web' ? BrowserPreview : PhoneApp);
