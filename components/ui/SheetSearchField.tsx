import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { SearchField } from './SearchField';

interface SheetSearchFieldProps {
  placeholder: string;
  onSearch(query: string): void;
}

/** The search field above the list of a `Sheet` with `hasList`. */
export function SheetSearchField(props: SheetSearchFieldProps): ReactElement {
  return (
    <View style={styles.container}>
      <SearchField {...props} backgroundColor="surfaceVariant" />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: spacing.lg } });
