import { useState, type CSSProperties, type ReactElement } from 'react';

import { darkColors } from '@/theme/colors';

import { DEV_LOGINS, DEV_PASSWORD } from '../logins';
import { HardwareControls } from './HardwareControls';
import {
  AIRPLANE_MODE_KEY,
  HARDWARE_ID_KEY,
  isAirplaneModeOn,
  readHardwareId,
} from './simulatedDevice';

/** Shows the app at phone size, beside the controls of the simulated device. */
export function PhoneFrame(): ReactElement {
  const [launchCount, setLaunchCount] = useState(0);
  return (
    <main style={styles.page}>
      <iframe key={launchCount} title="Vanledger" src={location.href} style={styles.phone} />
      <aside style={styles.controls}>
        <h2>Simulated device</h2>
        <label>
          <input
            type="checkbox"
            defaultChecked={isAirplaneModeOn()}
            onChange={(event) =>
              localStorage.setItem(AIRPLANE_MODE_KEY, String(event.target.checked))
            }
          />{' '}
          Airplane mode
        </label>
        <label>
          Device ID{' '}
          <input
            defaultValue={readHardwareId()}
            onChange={(event) => localStorage.setItem(HARDWARE_ID_KEY, event.target.value)}
          />
        </label>
        <HardwareControls />
        <button onClick={() => setLaunchCount(launchCount + 1)}>Restart the app</button>
        <h2>Test logins</h2>
        {Object.values(DEV_LOGINS).map((email) => (
          <code key={email}>{email}</code>
        ))}
        <span>
          Password: <code>{DEV_PASSWORD}</code>
        </span>
      </aside>
    </main>
  );
}

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 48,
    background: darkColors.surfaceVariant,
    color: darkColors.text,
    colorScheme: 'dark',
    font: '14px system-ui',
  },
  phone: { width: 390, height: 'min(844px, 94vh)', border: '8px solid black', borderRadius: 32 },
  controls: { display: 'grid', gap: 12 },
} satisfies Record<string, CSSProperties>;
