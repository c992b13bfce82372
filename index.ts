import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app';
import { nativeAdapters } from '@/infrastructure/adapters/native/native-adapters';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the server address when the app is bundled.');

registerRootComponent(() => createElement(App, { adapters: nativeAdapters, apiUrl }));
