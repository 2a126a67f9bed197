import { configure } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

// React captures a stack trace for every element, which is slow at Jest's depth of 100 frames.
Error.stackTraceLimit = 10;

// Babel inlines this variable, but Jest loads expo-router without Babel.
process.env.EXPO_OS = Platform.OS;

configure({ asyncUtilTimeout: 20_000 });

// Responses of the real server arrive between the steps of a test, where no act() scope can be open.
// Testing Library sets the flag again inside its own render and event calls.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
});
