import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Screen, StackHeader } from '@/components/ui';
import type { SchemaForm } from '@/hooks/useSchemaForm';

import { DiscardGuard } from './DiscardGuard';
import { SaveActions } from './SubmitActions';

interface SaveFormScreenProps<Values extends FieldValues> {
  title: string;
  form: SchemaForm<Values>;
  /** Lets a sheet that completes the save leave the screen without a confirmation. */
  isDiscardGuardDisabled?: boolean;
  children: ReactNode;
}

/** A pushed form with Save at its bottom. It asks before leaving discards its input. */
export function SaveFormScreen<Values extends FieldValues>({
  title,
  form,
  isDiscardGuardDisabled,
  children,
}: SaveFormScreenProps<Values>): ReactElement {
  return (
    <Screen header={<StackHeader title={title} />} footer={<SaveActions form={form} />}>
      {children}
      <DiscardGuard isDirty={form.hasUnsavedInput && !isDiscardGuardDisabled} />
    </Screen>
  );
}
