import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { QueryGate, StaleDataNotice } from '@/components/DataStates';
import {
  Button,
  ButtonRow,
  ListScreen,
  Screen,
  SectionHeader,
  SegmentedControl,
  StackHeader,
} from '@/components/ui';
import { StockList } from '@/components/vans/StockList';
import { UnsettledCash } from '@/components/vans/UnsettledCash';
import { VanFigures } from '@/components/vans/VanFigures';
import { useCompany } from '@/hooks/services';
import { useVan } from '@/hooks/vans';
import { joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

import { MovementList } from './MovementList';
import type { ScreenProps } from '../../navigation/types';
import { VanSettlementList } from '../settlements/VanSettlementList';
import { useDelegateStatusLookup } from '../tours/useDelegateStatusLookup';

const SECTIONS = ['stock', 'movements', 'settlements'] as const;
type Section = (typeof SECTIONS)[number];
const SECTION_OPTIONS = SECTIONS.map((value) => ({ value, label: t(`vans.sections.${value}`) }));

export function VanScreen({ navigation, route }: ScreenProps<'Van'>): ReactElement {
  const { delegateId } = route.params;
  const queryClient = useQueryClient();
  const { tracksVanStock } = useCompany();
  const { van, query } = useVan(delegateId);
  const { name, deviceLabel, syncText } = useDelegateStatusLookup()(delegateId);
  const [selectedSection, setSelectedSection] = useState<Section>('stock');
  const section = tracksVanStock ? selectedSection : 'settlements';
  // With the keyboard open, the figures and actions are hidden to leave room for search results.
  const isSearching = useKeyboardState((keyboard) => keyboard.isVisible);

  const header = (
    <StackHeader title={name} subtitle={joinDetails(deviceLabel, syncText)}>
      {van && !isSearching && <UnsettledCash van={van} />}
    </StackHeader>
  );
  if (!van) {
    return (
      <Screen header={header}>
        <QueryGate query={query} />
      </Screen>
    );
  }

  const listProps = {
    header: !isSearching && (
      <>
        {section === 'stock' && <StaleDataNotice query={query} />}
        <VanFigures van={van} />
        {tracksVanStock ? (
          <SegmentedControl<Section>
            options={SECTION_OPTIONS}
            value={section}
            onChange={setSelectedSection}
          />
        ) : (
          <SectionHeader title={t('vans.sections.settlements')} />
        )}
      </>
    ),
    onRefresh: () => queryClient.invalidateQueries(),
  };
  const footer = tracksVanStock && !isSearching && (
    <ButtonRow>
      <Button
        variant="tinted"
        icon="upload"
        label={t('stockTransfer.actions.unload')}
        onPress={() => navigation.navigate('StockTransfer', { delegateId, kind: 'unload' })}
      />
      <Button
        icon="download"
        label={t('stockTransfer.actions.load')}
        onPress={() => navigation.navigate('StockTransfer', { delegateId, kind: 'load' })}
      />
    </ButtonRow>
  );

  return (
    <ListScreen header={header} footer={footer}>
      {section === 'stock' && (
        <StockList van={van} emptyHint={t('vans.emptyStockHint')} {...listProps} />
      )}
      {section === 'movements' && <MovementList delegateId={delegateId} {...listProps} />}
      {section === 'settlements' && <VanSettlementList delegateId={delegateId} {...listProps} />}
    </ListScreen>
  );
}
