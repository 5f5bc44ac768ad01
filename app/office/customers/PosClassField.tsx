import { useState, type ReactElement } from 'react';

import { SelectField } from '@/components/form';
import { Button, EmptyState } from '@/components/ui';
import { usePosClasses } from '@/hooks/posClasses';
import { useUser } from '@/hooks/services';
import { t } from '@/lib/i18n';
import { getPosClassText } from '@/lib/recordText';

import type { CustomerForm } from './customerFormValues';
import { PosClassSheet } from '../posClasses/PosClassSheet';

/** In a company with no POS class, an admin can add the first one without leaving the form. */
export function PosClassField({ form }: { form: CustomerForm }): ReactElement {
  const { role } = useUser();
  const posClasses = usePosClasses();
  const [isAdding, setIsAdding] = useState(false);

  function selectPosClass(posClassId: string): void {
    form.setValue('posClassId', posClassId, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <SelectField
        control={form.control}
        name="posClassId"
        label={t('customerForm.posClass')}
        options={posClasses.map((posClass) => ({
          value: posClass.id,
          label: getPosClassText(posClass),
        }))}
        placeholder={
          <EmptyState
            icon="tag"
            title={t('customerForm.noPosClasses')}
            hint={t('customerForm.noPosClassesHint')}
          />
        }
      />
      {role === 'admin' && posClasses.length === 0 && (
        <Button
          variant="tinted"
          icon="plus"
          label={t('posClassList.add')}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && <PosClassSheet onSaved={selectPosClass} onClose={() => setIsAdding(false)} />}
    </>
  );
}
