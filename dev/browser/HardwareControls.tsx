import { useState, type ReactElement } from 'react';

import { hardwareSettings } from './simulatedDevice';
import { CAMERA_CONDITIONS, PRINTER_CONDITIONS } from '../hardware/simulatedSettings';

export function HardwareControls(): ReactElement {
  const [code, setCode] = useState('BEV-001');
  const hideCode = (): void => hardwareSettings.setState({ visibleCode: null });
  return (
    <>
      <ConditionSelect label="Printer" device="printer" conditions={PRINTER_CONDITIONS} />
      <ConditionSelect label="Camera" device="camera" conditions={CAMERA_CONDITIONS} />
      <label>
        Barcode or SKU <input value={code} onChange={(event) => setCode(event.target.value)} />
      </label>
      <button
        onPointerDown={() => hardwareSettings.setState({ visibleCode: code })}
        onPointerUp={hideCode}
        onPointerLeave={hideCode}
      >
        Hold in front of the camera
      </button>
    </>
  );
}

interface ConditionSelectProps {
  label: string;
  device: 'printer' | 'camera';
  conditions: Record<string, string>;
}

function ConditionSelect({ label, device, conditions }: ConditionSelectProps): ReactElement {
  return (
    <label>
      {label}{' '}
      <select
        defaultValue={hardwareSettings.getState()[device]}
        onChange={(event) => hardwareSettings.setState({ [device]: event.target.value })}
      >
        {Object.entries(conditions).map(([condition, description]) => (
          <option key={condition} value={condition}>
            {description}
          </option>
        ))}
      </select>
    </label>
  );
}
