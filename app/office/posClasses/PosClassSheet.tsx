import { useState, type ReactElement } from 'react';

import { DecimalField, TextField, SaveActions } from '@/components/form';
import { Button, Notice, Sheet, showToast } from '@/components/ui';
import { posClassFieldsSchema } from '@/domain/schemas/catalogue';
import type { PosClass } from '@/domain/types';
import { useMutatingCall } from '@/hooks/callables';
import { usePosClassCustomerCounts } from '@/hooks/posClasses';
import { useWorkspace } from '@/hooks/services';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { createCountOptions } from '@/lib/countOptions';
import { t } from '@/lib/i18n';

import { DeletePosClassDialog } from './DeletePosClassDialog';

interface PosClassSheetProps {
  /** Omit it to add a class. */
  posClass?: PosClass;
  onSaved?(posClassId: string): void;
  onClose(): void;
}

export function PosClassSheet({ posClass, onSaved, onClose }: PosClassSheetProps): ReactElement {
  const { dependencies } = useWorkspace();
  const savePosClass = useMutatingCall('savePosClass');
  const [id] = useState(() => posClass?.id ?? dependencies.createId());
  const customerCount = usePosClassCustomerCounts()[id] ?? 0;
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const form = useSchemaForm({
    schema: posClassFieldsSchema,
    defaultValues: {
      name: posClass?.name ?? '',
      discountPct: posClass?.discountPct ? String(posClass.discountPct) : '',
    },
    async onSubmit(fields) {
      await savePosClass({ ...fields, id });
      showToast({ tone: 'success', title: t('posClassForm.saved') });
      onSaved?.(id);
      onClose();
    },
  });

  return (
    <>
      <Sheet
        title={t(posClass ? 'posClassForm.editTitle' : 'posClassForm.addTitle')}
        onClose={onClose}
        isDirty={form.hasUnsavedInput}
        footer={<SaveActions form={form} />}
      >
        <TextField
          control={form.control}
          name="name"
          label={t('posClassForm.name')}
          {...form.getNextFieldProps('discountPct')}
        />
        <DecimalField
          control={form.control}
          name="discountPct"
          label={t('posClassForm.discount')}
          hint={t('posClassForm.discountHint')}
          suffix="%"
          returnKeyType="done"
          onSubmitEditing={form.submit}
        />
        {customerCount > 0 && (
          <Notice
            tone="textMuted"
            title={t('posClassForm.inUse', createCountOptions(customerCount))}
            message={t('posClassForm.inUseHint')}
          />
        )}
        {posClass && customerCount === 0 && (
          <Button
            variant="tinted"
            tone="danger"
            icon="trash-2"
            label={t('posClassForm.delete')}
            onPress={() => setIsDeleteOpen(true)}
          />
        )}
      </Sheet>
      {posClass && isDeleteOpen && (
        <DeletePosClassDialog
          posClass={posClass}
          onDeleted={onClose}
          onCancel={() => setIsDeleteOpen(false)}
        />
      )}
    </>
  );
}
