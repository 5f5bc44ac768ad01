import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card, FigureRow, RowContent, Text } from '@/components/ui';
import { joinDetails } from '@/lib/format';
import type { PrintableDocument, PrintableFigure } from '@/services/printing/printableDocument';
import { spacing } from '@/theme';

export function DocumentCard({ document }: { document: PrintableDocument }): ReactElement {
  return (
    <Card>
      <RowContent title={document.buyer.name} subtitle={joinDetails(...document.buyer.details)} />
      <Divider />
      {document.lines.map((line, index) => (
        <View key={index} style={styles.line}>
          <View style={styles.lineTexts}>
            <Text variant="label">{line.name}</Text>
            <Text
              variant="caption"
              color="textMuted"
            >{`${line.quantity} × ${line.unitPrice}`}</Text>
          </View>
          <Text>{line.amount}</Text>
        </View>
      ))}
      {document.lines.length > 0 && <Divider />}
      <FigureList figures={document.figures} />
    </Card>
  );
}

export function FigureList({ figures }: { figures: PrintableFigure[] }): ReactElement {
  return (
    <View style={styles.figures}>
      {figures.map((figure, index) => (
        <View key={figure.label}>
          {figure.isEmphasized && index > 0 && <Divider style={styles.totalDivider} />}
          <FigureRow {...figure} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lineTexts: { flex: 1 },
  figures: { gap: spacing.xs, paddingBottom: spacing.xs },
  totalDivider: { marginTop: spacing.xs, marginBottom: spacing.sm },
});
