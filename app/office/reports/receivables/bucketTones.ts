import type { AgingBucket } from '@/domain/receivables';
import type { Tone } from '@/theme';

export const BUCKET_TONES: Record<AgingBucket, Tone> = {
  upTo30Days: 'success',
  upTo60Days: 'info',
  upTo90Days: 'warning',
  over90Days: 'danger',
};
