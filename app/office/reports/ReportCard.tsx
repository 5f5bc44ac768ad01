import type { ReactElement, ReactNode } from 'react';

import { Card, Text } from '@/components/ui';

export function ReportCard({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card>
      <Text role="heading" variant="rowTitle">
        {title}
      </Text>
      {children}
    </Card>
  );
}
