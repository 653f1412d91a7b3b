import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { DevApp } from './dev-app';
import { installPreviewStyles, isDesktopPage } from './preview/browser-page';
import { PreviewPage } from './preview/preview-page';

installPreviewStyles();
registerRootComponent(isDesktopPage() ? PreviewPage : DevApp);
