import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { ControlsPage } from './controls/controls-page';
import { createPreviewApp } from './create-preview-app';

const CONTROLS_SETTING_KEY = 'preview.controls';
const CONTROLS_MIN_WINDOW_WIDTH = 900;

/** `?controls=off` hides the controls until `?controls=on`. */
function readControlsSetting(): string | null {
  const setting = new URLSearchParams(window.location.search).get('controls');
  if (setting !== null) localStorage.setItem(CONTROLS_SETTING_KEY, setting);
  return localStorage.getItem(CONTROLS_SETTING_KEY);
}

// The controls page loads this entry point again in an iframe, where it renders the app.
const hasControls =
  readControlsSetting() !== 'off' &&
  window.self === window.top &&
  window.innerWidth >= CONTROLS_MIN_WINDOW_WIDTH;

registerRootComponent(hasControls ? ControlsPage : createPreviewApp());
