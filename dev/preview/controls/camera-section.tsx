import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import type { FakeDeviceControls } from '@/dev/fakes/create-fake-device';
import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';

import { SelectField } from './select-field';

const SAMPLE_CODES = [
  { label: 'Cable', code: KNOWN_ARTICLES.cable.ean },
  { label: 'Breaker', code: KNOWN_ARTICLES.breaker.ean },
  { label: 'Carton', code: `]C1010${KNOWN_ARTICLES.connector.ean}10ABC` },
  { label: 'Several', code: KNOWN_ARTICLES.sharedEanFirst.ean },
  { label: 'Unknown', code: '9520000000004' },
];

export function CameraSection({ controls }: { controls: FakeDeviceControls }): ReactElement {
  const { cameraPermission, cameraPermissionAnswer } = useStore(controls.store);
  const [typedCode, setTypedCode] = useState('');
  const [isScannerClosed, setIsScannerClosed] = useState(false);

  function scanCode(code: string): void {
    setIsScannerClosed(!controls.isCameraMounted());
    if (controls.isCameraMounted()) controls.emitScannedCode(code);
  }

  return (
    <section>
      <h2>Camera</h2>
      <form className="actions" action={() => scanCode(typedCode)}>
        <input
          required
          aria-label="Code to scan"
          placeholder="Code to scan"
          value={typedCode}
          onChange={(event) => setTypedCode(event.target.value)}
        />
        <button>Scan</button>
      </form>
      <div className="actions">
        {SAMPLE_CODES.map(({ label, code }) => (
          <button key={code} title={code} onClick={() => scanCode(code)}>
            {label}
          </button>
        ))}
      </div>
      {isScannerClosed && <p role="alert">Open the scanner in the app first.</p>}
      <SelectField
        label="Permission"
        value={cameraPermission}
        optionLabels={{ undetermined: 'Not asked yet', granted: 'Granted', denied: 'Denied' }}
        onChange={controls.setCameraPermission}
      />
      <SelectField
        label="Answer when asked"
        value={cameraPermissionAnswer}
        optionLabels={{ granted: 'Allow', denied: 'Deny' }}
        onChange={controls.setCameraPermissionAnswer}
      />
    </section>
  );
}
