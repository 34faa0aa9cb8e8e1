import { startApp } from '@chairday/frontend/src/start-app';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { createDevelopmentServices } from './create-services';
import { createEmulatorClient } from './emulator-client';
import { DEVELOPMENT_ENVIRONMENT, TEST_ENVIRONMENT } from './environments';
import { DirectionRoot, setUpBrowserPreview } from './preview/browser-preview';

const isBrowser = Platform.OS === 'web';
if (isBrowser) setUpBrowserPreview();

const firebase = createEmulatorClient({
  environment: process.env.EXPO_PUBLIC_LOCAL_ENVIRONMENT === 'test' ? TEST_ENVIRONMENT : DEVELOPMENT_ENVIRONMENT,
  // The emulators run on the machine that serves this bundle.
  host: isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0],
  persistence: isBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
});

startApp(createDevelopmentServices(firebase), isBrowser ? DirectionRoot : undefined);
