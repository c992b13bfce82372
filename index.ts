import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app';
import { nativeAdapters } from '@/infrastructure/adapters/native/native-adapters';
import { parseApiUrl } from '@/infrastructure/api/api-url';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__);

registerRootComponent(() => createElement(App, { adapters: nativeAdapters, apiUrl }));
