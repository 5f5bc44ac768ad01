import { useState, type ReactElement } from 'react';

import { QueryGate } from '@/components/DataStates';
import { Button, ListScreen, Screen, StackHeader } from '@/components/ui';
import { SettlementDetails } from '@/components/vans/SettlementDetails';
import { useDocumentQuery } from '@/hooks/documents';
import { useDelegateNameLookup } from '@/hooks/users';
import { t } from '@/lib/i18n';

import { ApprovalSheet } from './ApprovalSheet';
import { SettlementPaymentList } from './SettlementPaymentList';
import type { ScreenProps } from '../../navigation/types';

export function SettlementReviewScreen({ route }: ScreenProps<'SettlementReview'>): ReactElement {
  const query = useDocumentQuery('settlements', route.params.settlementId);
  const getDelegateName = useDelegateNameLookup();
  const [isApprovalOpen, setIsApprovalOpen] = useState(false);
  const settlement = query.data;
  if (!settlement) {
    return (
      <Screen header={<StackHeader title={t('settlement.title')} />}>
        <QueryGate query={query} />
      </Screen>
    );
  }

  const delegateName = getDelegateName(settlement.delegateId);
  return (
    <ListScreen
      header={
        <StackHeader
          title={delegateName}
          subtitle={`${t('settlement.title')} ${settlement.number}`}
        />
      }
      footer={
        settlement.status === 'submitted' && (
          <Button
            icon="check"
            label={t('settlementReview.approve')}
            onPress={() => setIsApprovalOpen(true)}
          />
        )
      }
    >
      <SettlementPaymentList
        settlement={settlement}
        header={<SettlementDetails settlement={settlement} delegateName={delegateName} />}
      />
      {isApprovalOpen && (
        <ApprovalSheet settlement={settlement} onClose={() => setIsApprovalOpen(false)} />
      )}
    </ListScreen>
  );
}
