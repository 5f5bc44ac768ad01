import type { ReactElement } from 'react';

import { IconCircle } from '@/components/ui';
import type { Visit } from '@/domain/types';
import { formatTime } from '@/lib/format';
import { t } from '@/lib/i18n';

const APPEARANCES = {
  pending: { tone: 'accent' },
  visited: { tone: 'success', icon: 'check' },
  skipped: { tone: 'warning', icon: 'skip-forward' },
  missed: { tone: 'danger', icon: 'x' },
} as const;

/** The stop's number while it is pending, and its outcome afterwards. */
export function VisitIcon({ visit }: { visit: Visit }): ReactElement {
  return <IconCircle text={String(visit.order)} {...APPEARANCES[visit.outcome]} />;
}

/** Returns, for example, `Visited 08:42`. */
export function getOutcomeText({ outcome, at }: Visit): string {
  const outcomeText = t(`visitOutcomes.${outcome}`);
  return at === null ? outcomeText : `${outcomeText} ${formatTime(at)}`;
}
