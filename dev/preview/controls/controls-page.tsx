import './controls.css';

import { useFonts } from 'expo-font';
import { type ReactElement, useState } from 'react';

import type { FakeDeviceControls } from '@/dev/fakes/create-fake-device';
import { FONT_ASSETS } from '@/design-system';
import { selectLanguage, type Language } from '@/lib/i18n/dictionaries';

import { BiometricsSection } from './biometrics-section';
import { CameraSection } from './camera-section';
import { ConnectionSection } from './connection-section';
import { type ColorScheme, DeviceFrame } from './device-frame';
import { DEVICE_MODELS, type DeviceModelName } from './device-models';
import { SelectField } from './select-field';
import { TestLoginsSection } from './test-logins-section';

export function ControlsPage(): ReactElement {
  useFonts(FONT_ASSETS);
  const [modelName, setModelName] = useState<DeviceModelName>('phone');
  const [colorScheme, setColorScheme] = useState<ColorScheme>('light');
  const [launchCount, setLaunchCount] = useState(0);
  const [controls, setControls] = useState<FakeDeviceControls>();

  function relaunchApp(): void {
    setLaunchCount(launchCount + 1);
  }

  function changeLanguage(language: Language): void {
    controls?.setLanguageCodes([language]);
    relaunchApp();
  }

  function resetDevice(): void {
    localStorage.clear();
    relaunchApp();
  }

  return (
    <div className="controls-page">
      <DeviceFrame
        key={launchCount}
        model={DEVICE_MODELS[modelName]}
        colorScheme={colorScheme}
        onAppLoad={(appWindow) => setControls(appWindow.deviceControls)}
      />
      <aside className="panel" aria-label="Preview controls">
        <section>
          <h1>Ferrule preview</h1>
          <SelectField
            label="Device"
            value={modelName}
            optionLabels={{
              phone: 'Phone',
              smallPhone: 'Small phone',
              tablet: 'Tablet',
              tabletPortrait: 'Tablet, portrait',
            }}
            onChange={setModelName}
          />
          <SelectField
            label="Appearance"
            value={colorScheme}
            optionLabels={{ light: 'Light', dark: 'Dark' }}
            onChange={setColorScheme}
          />
          {controls && (
            <SelectField
              label="Language"
              value={selectLanguage(controls.store.getState().languageCodes)}
              optionLabels={{ en: 'English', de: 'German' }}
              onChange={changeLanguage}
            />
          )}
          <div className="actions">
            <button onClick={relaunchApp}>Relaunch app</button>
            <button onClick={resetDevice}>Reset device</button>
          </div>
        </section>
        <TestLoginsSection />
        {controls && (
          <>
            <CameraSection controls={controls} />
            <BiometricsSection controls={controls} />
            <ConnectionSection controls={controls} />
          </>
        )}
      </aside>
    </div>
  );
}
