import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { DiscardGuard, SelectField, SubmitActions } from '@/components/form';
import { Notice, Screen, showToast, StackHeader } from '@/components/ui';
import type { TourAssignment } from '@/domain/api/planning';
import { tourAssignmentSchema } from '@/domain/schemas/planning';
import { getAssignableRange, isDateInRange, listTourDates } from '@/domain/tourAssignment';
import type { Route, User } from '@/domain/types';
import { useMutatingCall } from '@/hooks/callables';
import { useWorkspace } from '@/hooks/services';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToday } from '@/hooks/useToday';
import { formatDay } from '@/lib/format';
import { t } from '@/lib/i18n';

import { RouteField } from './RouteField';
import { ScheduleFields } from './ScheduleFields';
import { formatTourDates } from './tourText';
import { useTourConflicts } from './useTourConflicts';
import type { StackParams } from '../../navigation/types';

interface TourAssignFormProps {
  routes: Route[];
  delegates: User[];
  preselection: StackParams['TourAssign'];
}

export function TourAssignForm({
  routes,
  delegates,
  preselection,
}: TourAssignFormProps): ReactElement {
  const closeScreen = useCloseScreen();
  const assignTours = useMutatingCall('assignTours');
  const form = useSchemaForm({
    schema: tourAssignmentSchema,
    defaultValues: useDefaultAssignment(preselection, delegates),
    onSubmit: submitAssignment,
  });
  const delegateId = useWatch({ control: form.control, name: 'delegateId' });
  const tourDates = useWatch({ control: form.control, compute: listTourDates });
  const { conflictDates, fetchConflictDates } = useTourConflicts(delegateId, tourDates);
  const [firstConflictDate] = conflictDates;

  async function submitAssignment(assignment: TourAssignment): Promise<void> {
    // A conflict that was not on screen yet stops the submission, so that its warning is seen.
    if (!firstConflictDate && (await fetchConflictDates()).length > 0) return;
    const { tourIds } = await assignTours(assignment);
    const title = t('tourAssign.done', { count: tourIds.length });
    showToast({ tone: 'success', title, message: formatTourDates(tourDates) });
    closeScreen();
  }

  const footer = (
    <>
      {firstConflictDate && !form.isSubmitting && (
        <Notice
          tone="warning"
          title={t('tourAssign.conflict', {
            count: conflictDates.length,
            date: formatDay(firstConflictDate),
          })}
        />
      )}
      <SubmitActions
        form={form}
        icon="check"
        label={
          firstConflictDate && !form.isSubmitting
            ? t('tourAssign.submitAnyway')
            : t('tourAssign.submit', { count: tourDates.length })
        }
      />
    </>
  );

  return (
    <Screen
      header={<StackHeader title={t('tourAssign.title')} subtitle={t('tourAssign.subtitle')} />}
      footer={footer}
    >
      <RouteField control={form.control} routes={routes} />
      <SelectField
        control={form.control}
        name="delegateId"
        label={t('tourAssign.delegate')}
        options={delegates.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <ScheduleFields control={form.control} tourDates={tourDates} />
      <DiscardGuard isDirty={form.hasUnsavedInput} />
    </Screen>
  );
}

/** Ignores a preselected delegate or date that cannot be assigned. */
function useDefaultAssignment(
  { routeId = '', delegateId, date }: StackParams['TourAssign'],
  delegates: User[],
): TourAssignment {
  const { dependencies } = useWorkspace();
  const today = useToday();
  const [id] = useState(() => dependencies.createId());
  return {
    id,
    routeId,
    delegateId: delegates.find((delegate) => delegate.id === delegateId)?.id ?? '',
    date: date && isDateInRange(date, getAssignableRange(today)) ? date : today,
    isRepeated: false,
    weekdays: [],
    endDate: null,
  };
}
