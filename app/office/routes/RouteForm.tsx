import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useAnimatedRef } from 'react-native-reanimated';

import { ReplicaGate } from '@/components/DataStates';
import { DiscardGuard, FormError, TextField } from '@/components/form';
import {
  Button,
  ButtonRow,
  HeaderAction,
  Screen,
  showToast,
  StackHeader,
  type ScreenScrollView,
} from '@/components/ui';
import { listRouteCustomerIds } from '@/domain/routes/stops';
import { routeSchema } from '@/domain/schemas/planning';
import type { Route } from '@/domain/types';
import { useMutatingCall } from '@/hooks/callables';
import { useWorkspace } from '@/hooks/services';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { getValidationText } from '@/lib/errorText';
import { t } from '@/lib/i18n';

import { DeleteRouteDialog } from './DeleteRouteDialog';
import { EstimateCard } from './EstimateCard';
import { StopList } from './StopList';

/** Without `savedRoute` it creates a route. */
export function RouteForm({ savedRoute }: { savedRoute: Route | undefined }): ReactElement {
  const navigation = useNavigation();
  const { dependencies } = useWorkspace();
  const saveRoute = useMutatingCall('saveRoute');
  const scrollRef = useAnimatedRef<ScreenScrollView>();
  const [routeId] = useState(() => savedRoute?.id ?? dependencies.createId());
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const isAssignmentRequested = useRef(false);
  const openAssignment = (): void =>
    navigation.dispatch(StackActions.replace('TourAssign', { routeId }));

  const form = useSchemaForm({
    schema: routeSchema,
    defaultValues: {
      id: routeId,
      name: savedRoute?.name ?? '',
      customerIds: savedRoute ? listRouteCustomerIds(savedRoute) : [],
    },
    async onSubmit(input) {
      await saveRoute(input);
      showToast({ tone: 'success', title: t('routes.saved') });
      if (!navigation.isFocused()) return;
      if (isAssignmentRequested.current) openAssignment();
      else navigation.goBack();
    },
  });
  const {
    field: { value: customerIds, onChange: setCustomerIds },
    fieldState: { error: stopsError },
  } = useController({ control: form.control, name: 'customerIds' });

  function saveAndClose(): void {
    isAssignmentRequested.current = false;
    form.submit();
  }

  function saveAndAssign(): void {
    isAssignmentRequested.current = true;
    if (savedRoute && !form.hasUnsavedInput) openAssignment();
    else form.submit();
  }

  const header = (
    <StackHeader
      title={t(savedRoute ? 'routes.editTitle' : 'routes.newTitle')}
      subtitle={t('routes.stopCount', { count: customerIds.length })}
      actions={
        savedRoute && (
          <HeaderAction
            icon="trash-2"
            label={t('routes.delete.action')}
            onPress={() => setIsDeleteOpen(true)}
          />
        )
      }
    />
  );
  const footer = (
    <>
      <FormError
        message={stopsError?.message ? getValidationText(stopsError.message) : form.errorMessage}
      />
      <ButtonRow>
        <Button
          variant="tinted"
          icon="calendar"
          label={t('tourAssign.title')}
          onPress={saveAndAssign}
          isDisabled={form.isSubmitting}
        />
        <Button
          icon="check"
          label={t('common.save')}
          onPress={saveAndClose}
          isLoading={form.isSubmitting}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <TextField
        control={form.control}
        name="name"
        label={t('routes.name')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <ReplicaGate>
        {customerIds.length > 0 && (
          <EstimateCard
            savedRoute={savedRoute}
            customerIds={customerIds}
            onReorder={setCustomerIds}
          />
        )}
        <StopList customerIds={customerIds} onChange={setCustomerIds} scrollRef={scrollRef} />
      </ReplicaGate>
      <DiscardGuard isDirty={form.hasUnsavedInput && !isDeleteOpen} />
      {isDeleteOpen && (
        <DeleteRouteDialog routeId={routeId} onClose={() => setIsDeleteOpen(false)} />
      )}
    </Screen>
  );
}
