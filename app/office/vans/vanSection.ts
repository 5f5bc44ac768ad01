import type { ReactNode } from 'react';

/** The props of a list that the van screen shows below its figures. */
export interface VanSectionProps {
  delegateId: string;
  header: ReactNode;
  onRefresh(): Promise<unknown>;
}
