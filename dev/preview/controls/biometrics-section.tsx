import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakeDeviceControls } from '@/dev/fakes/create-fake-device';
import type { BiometricResult } from '@/lib/device/device-adapters';

import { SelectField } from './select-field';

const RESULT_LABELS: Record<BiometricResult, string> = {
  success: 'Succeeds',
  failure: 'Fails',
  cancelled: 'Is cancelled',
  lockout: 'Locks out',
  enrolmentChanged: 'Finds no secret',
};

export function BiometricsSection({ controls }: { controls: FakeDeviceControls }): ReactElement {
  const { biometricType, nextBiometricResults, hasUnlockSecret } = useStore(controls.store);

  return (
    <section>
      <h2>Biometrics</h2>
      <SelectField
        label="Enrolled"
        value={biometricType ?? 'none'}
        optionLabels={{ none: 'None', face: 'Face', fingerprint: 'Fingerprint' }}
        onChange={(type) => controls.setBiometricType(type === 'none' ? null : type)}
      />
      <SelectField
        label="Next prompt"
        value={nextBiometricResults[0] ?? 'success'}
        optionLabels={RESULT_LABELS}
        onChange={(result) => controls.setNextBiometricResults([result])}
      />
      <button disabled={!hasUnlockSecret} onClick={controls.changeEnrolment}>
        Change enrolment
      </button>
    </section>
  );
}
