import { useState, type ReactElement } from 'react';

import { ImportHeaderAction } from '@/components/ImportHeaderAction';
import { TabHeader } from '@/components/TabHeader';
import { SegmentedControl, type Option } from '@/components/ui';
import { useHasPulled, useReplica } from '@/hooks/replica';
import { createCountOptions } from '@/lib/countOptions';
import { joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

import { PosClassesSection } from './PosClassesSection';
import { ProductsSection } from './ProductsSection';

type SectionName = 'products' | 'posClasses';

const SECTION_OPTIONS: Option<SectionName>[] = [
  { value: 'products', label: t('productList.title') },
  { value: 'posClasses', label: t('posClassList.title') },
];

export function CatalogueScreen(): ReactElement {
  const [sectionName, setSectionName] = useState<SectionName>('products');
  const hasPulled = useHasPulled();
  const productCount = useReplica((replica) => replica.products.size);
  const posClassCount = useReplica((replica) => replica.posClasses.size);
  const countsText = joinDetails(
    t('productList.count', createCountOptions(productCount)),
    t('posClassList.count', createCountOptions(posClassCount)),
  );

  return (
    <>
      <TabHeader
        title={t('common.tabs.Catalogue')}
        subtitle={hasPulled ? countsText : undefined}
        actions={sectionName === 'products' && <ImportHeaderAction kind="products" />}
      >
        <SegmentedControl<SectionName>
          options={SECTION_OPTIONS}
          value={sectionName}
          onChange={setSectionName}
          isOnHeader
        />
      </TabHeader>
      {sectionName === 'products' ? <ProductsSection /> : <PosClassesSection />}
    </>
  );
}
