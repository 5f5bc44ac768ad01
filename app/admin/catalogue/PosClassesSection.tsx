import { useState, type ReactElement } from 'react';

import { ReplicaList } from '@/components/ReplicaList';
import { Badge, IconCircle, ListRow, ListScreen, SearchField } from '@/components/ui';
import { matchesQuery } from '@/domain/search';
import type { PosClass } from '@/domain/types';
import { usePosClassCustomerCounts, usePosClasses } from '@/hooks/posClasses';
import { createCountOptions } from '@/lib/countOptions';
import { t } from '@/lib/i18n';

import { PosClassSheet } from '../../office/posClasses/PosClassSheet';

export function PosClassesSection(): ReactElement {
  const posClasses = usePosClasses();
  const customerCounts = usePosClassCustomerCounts();
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const [editedClass, setEditedClass] = useState<PosClass | null>(null);
  const hasPosClasses = posClasses.length > 0;
  const toolbar = <SearchField placeholder={t('posClassList.search')} onSearch={setQuery} />;

  return (
    <ListScreen toolbar={(hasPosClasses || query !== '') && toolbar}>
      <ReplicaList
        items={posClasses.filter(({ name }) => matchesQuery(name, query))}
        isCollectionEmpty={!hasPosClasses}
        scrollResetKey={query}
        renderItem={(posClass) => (
          <ListRow
            leading={<IconCircle icon="tag" />}
            title={posClass.name}
            subtitle={t('customerList.count', createCountOptions(customerCounts[posClass.id] ?? 0))}
            trailing={<DiscountBadge percent={posClass.discountPct} />}
            onPress={() => setEditedClass(posClass)}
          />
        )}
        emptyState={{
          icon: 'tag',
          title: t('posClassList.empty'),
          hint: t('posClassList.emptyHint'),
        }}
        addAction={{ label: t('posClassList.add'), onPress: () => setIsAdding(true) }}
      />
      {isAdding && <PosClassSheet onClose={() => setIsAdding(false)} />}
      {editedClass && <PosClassSheet posClass={editedClass} onClose={() => setEditedClass(null)} />}
    </ListScreen>
  );
}

function DiscountBadge({ percent }: { percent: number }): ReactElement {
  return percent > 0 ? (
    <Badge tone="success" label={t('posClassList.discount', { percent })} />
  ) : (
    <Badge tone="textMuted" label={t('posClassList.noDiscount')} />
  );
}
