import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakeDeviceControls } from '@/dev/fakes/create-fake-device';
import type { Faults } from '@/dev/server/faults';

import { SelectField } from './select-field';
import { useServerFaults } from './use-server-faults';

const MODE_LABELS: Record<Faults['mode'], string> = {
  none: 'None',
  unauthorized: '401 Unauthorized',
  serverError: '500 Server error',
  offline: 'Unreachable',
  dropResponse: 'Response is lost',
  hang: 'Never answers',
};

const DELAY_LABELS: Record<string, string> = { 0: 'None', 500: '0.5 s', 3000: '3 s', 10000: '10 s' };

export function ConnectionSection({ controls }: { controls: FakeDeviceControls }): ReactElement {
  const isConnected = useStore(controls.store, (state) => state.isConnected);
  const { faults, updateFaults } = useServerFaults();

  // The app probes the server whatever the device reports, so the server has to become unreachable too.
  async function setConnected(shouldConnect: boolean): Promise<void> {
    await updateFaults({ mode: shouldConnect ? 'none' : 'offline' });
    controls.setNetworkConnected(shouldConnect);
  }

  return (
    <section>
      <h2>Connection</h2>
      <SelectField
        label="Network"
        value={isConnected ? 'online' : 'offline'}
        optionLabels={{ online: 'Online', offline: 'Offline' }}
        onChange={(flag) => void setConnected(flag === 'online')}
      />
      {faults === null && <p role="alert">The development server does not answer.</p>}
      {faults && (
        <>
          <SelectField
            label="Server fault"
            value={faults.mode}
            optionLabels={MODE_LABELS}
            onChange={(mode) => void updateFaults({ mode })}
          />
          <SelectField
            label="Server delay"
            value={String(faults.delayMs)}
            optionLabels={DELAY_LABELS}
            onChange={(delayMs) => void updateFaults({ delayMs: Number(delayMs) })}
          />
        </>
      )}
    </section>
  );
}
