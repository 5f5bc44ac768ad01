import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { PermissionButton } from '@/components/PermissionButton';
import { Button, EmptyState } from '@/components/ui';
import { ScanDebouncer } from '@/domain/scanning';
import { usePlatform } from '@/hooks/services';
import { usePermission } from '@/hooks/usePermission';
import { t } from '@/lib/i18n';

import { Viewfinder } from './Viewfinder';

interface BarcodeScannerProps {
  /** Called once each time a barcode enters the view. */
  onScan(code: string): void;
  /** Shown below a working camera. */
  children: ReactNode;
}

/** The camera with its permission and failure states. It asks for the permission when it mounts. */
export function BarcodeScanner({ onScan, children }: BarcodeScannerProps): ReactElement {
  const { camera } = usePlatform();
  const permission = usePermission('camera', camera);
  const [debouncer] = useState(() => new ScanDebouncer());
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  const { status, request } = permission;
  useEffect(() => {
    if (status === 'unrequested') request();
  }, [status, request]);

  function handleDetection(code: string): void {
    if (debouncer.recordDetection(code, Date.now())) onScan(code);
  }

  if (status === 'denied' || status === 'blocked') {
    return (
      <EmptyState
        icon="camera-off"
        tone="warning"
        title={t('scanner.permission.title')}
        hint={t(`scanner.permission.${status}`)}
      >
        <PermissionButton permission={permission} label={t('scanner.permission.allow')} />
      </EmptyState>
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon="camera-off"
        tone="danger"
        title={t('scanner.failed')}
        hint={t('scanner.failedHint')}
      >
        <Button icon="refresh-cw" label={t('common.retry')} onPress={() => setHasFailed(false)} />
      </EmptyState>
    );
  }
  return (
    <>
      <Viewfinder isTorchOn={isTorchOn} onToggleTorch={() => setIsTorchOn(!isTorchOn)}>
        {status === 'granted' && (
          <camera.Preview
            isTorchOn={isTorchOn}
            onDetect={handleDetection}
            onStartFailure={() => setHasFailed(true)}
          />
        )}
      </Viewfinder>
      {children}
    </>
  );
}
