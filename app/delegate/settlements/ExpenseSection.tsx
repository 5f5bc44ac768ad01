import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, RowContent, SectionHeader, Text } from '@/components/ui';
import { LIMITS } from '@/domain/limits';
import type { Expense } from '@/domain/types';
import { formatAmount } from '@/lib/format';
import { t } from '@/lib/i18n';
import { spacing } from '@/theme';

import { ExpenseSheet } from './ExpenseSheet';

interface ExpenseSectionProps {
  expenses: Expense[];
  onChange(expenses: Expense[]): void;
}

export function ExpenseSection({ expenses, onChange }: ExpenseSectionProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isAtLimit = expenses.length >= LIMITS.expenseCount;
  const addAction = { label: t('settlementExpenses.add'), onPress: () => setIsSheetOpen(true) };
  return (
    <>
      <SectionHeader
        title={t('settlementExpenses.title')}
        action={isAtLimit ? undefined : addAction}
      />
      {expenses.length === 0 && <Text color="textMuted">{t('settlementExpenses.hint')}</Text>}
      {expenses.map((expense, index) => (
        <Card key={index} style={styles.row}>
          <View style={styles.content}>
            <RowContent title={expense.description} value={formatAmount(expense.amount)} />
          </View>
          <IconButton
            icon="trash-2"
            color="danger"
            label={t('settlementExpenses.remove', { description: expense.description })}
            onPress={() => onChange(expenses.filter((candidate) => candidate !== expense))}
          />
        </Card>
      ))}
      {isAtLimit && (
        <Text color="textMuted">
          {t('settlementExpenses.limit', { limit: LIMITS.expenseCount })}
        </Text>
      )}
      {isSheetOpen && (
        <ExpenseSheet
          onAdd={(expense) => onChange([...expenses, expense])}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingEnd: spacing.xs,
  },
  content: { flex: 1 },
});
