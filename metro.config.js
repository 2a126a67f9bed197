const { getDefaultConfig } = require('expo/metro-config');

// Expo CLI's switch that leaves the 1 MB Material Symbols font out of the Android bundle.
// Only expo-router's native tabs draw it, and the app does not use them.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

module.exports = getDefaultConfig(__dirname);
