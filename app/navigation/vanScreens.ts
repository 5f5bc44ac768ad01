import type { TransferKind } from '@/domain/types';
import { t } from '@/lib/i18n';

import type { AccountLink, ScreenMap } from './types';
import { NewSettlementScreen } from '../delegate/settlements/NewSettlementScreen';
import { SettlementScreen } from '../delegate/settlements/SettlementScreen';
import { SettlementsScreen } from '../delegate/settlements/SettlementsScreen';
import { VanStockScreen } from '../delegate/VanStockScreen';
import { SettlementReviewScreen } from '../supervisor/settlements/SettlementReviewScreen';
import { StockTransferScreen } from '../supervisor/transfers/StockTransferScreen';
import { VanScreen } from '../supervisor/vans/VanScreen';
import { VansScreen } from '../supervisor/vans/VansScreen';

export type DelegateVanParams = {
  VanStock: undefined;
  Settlements: undefined;
  NewSettlement: undefined;
  /** `isNew` is set directly after submitting, and offers the way back to Today. */
  Settlement: { settlementId: string; isNew?: boolean };
};

export type OfficeVanParams = {
  Vans: undefined;
  Van: { delegateId: string };
  StockTransfer: { delegateId: string; kind: TransferKind };
  SettlementReview: { settlementId: string };
};

export const DELEGATE_VAN_SCREENS: ScreenMap<DelegateVanParams> = {
  VanStock: VanStockScreen,
  Settlements: SettlementsScreen,
  NewSettlement: NewSettlementScreen,
  Settlement: SettlementScreen,
};

export const OFFICE_VAN_SCREENS: ScreenMap<OfficeVanParams> = {
  Vans: VansScreen,
  Van: VanScreen,
  StockTransfer: StockTransferScreen,
  SettlementReview: SettlementReviewScreen,
};

export const ADMIN_VAN_LINKS: AccountLink[] = [
  { screenName: 'Vans', icon: 'truck', title: t('vans.title') },
];
