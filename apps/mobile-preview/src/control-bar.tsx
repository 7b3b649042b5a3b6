import type { FakeDevice } from '@field-reporting/mobile/dev/fake-device';
import type { FakeSystemUi } from '@field-reporting/mobile/dev/fake-system-ui';
import { clear } from 'idb-keyval';
import type { CSSProperties, ReactElement } from 'react';

const BAR_STYLE: CSSProperties = {
  display: 'flex',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
  padding: '4px 8px',
  background: '#222',
  color: '#fff',
  font: '12px sans-serif',
};

function Toggle({ label, onChange }: { label: string; onChange: (isChecked: boolean) => void }): ReactElement {
  return (
    <label style={{ display: 'flex', alignItems: 'center' }}>
      <input type="checkbox" onChange={(event) => onChange(event.target.checked)} />
      {label}
    </label>
  );
}

/** Stands in for the phone's own settings. */
export function ControlBar({ device, systemUi }: { device: FakeDevice; systemUi: FakeSystemUi }): ReactElement {
  return (
    <div role="group" aria-label="Preview controls" style={BAR_STYLE}>
      <Toggle label="Offline" onChange={(isOffline) => device.network.setConnected(!isOffline)} />
      <Toggle label="Deny camera" onChange={(isDenied) => Object.assign(systemUi.permissions, { camera: !isDenied })} />
      <Toggle label="Deny GPS" onChange={(isDenied) => Object.assign(systemUi.permissions, { location: !isDenied })} />
      <button onClick={() => void clear().then(() => location.reload())}>Reset</button>
    </div>
  );
}
