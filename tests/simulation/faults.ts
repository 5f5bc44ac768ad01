import { MemoryStorage } from '@/dev/headless/memoryStorage';
import { AppError } from '@/domain/errors';

/** Storage that can fail one write, or every write after the moment at which the app is killed. */
export class FaultyStorage extends MemoryStorage {
  isKilled = false;
  private fault: { kind: 'kill' | 'failure'; remainingWriteCount: number } | null = null;

  scheduleFault(kind: 'kill' | 'failure', remainingWriteCount: number) {
    this.fault = { kind, remainingWriteCount };
  }

  clearFault() {
    this.fault = null;
    this.isKilled = false;
  }

  override async setItem(key: string, value: string) {
    this.applyFault();
    await super.setItem(key, value);
  }

  override async multiRemove(keys: readonly string[]) {
    for (const key of keys.filter((candidate) => this.values.has(candidate))) {
      this.applyFault();
      await super.multiRemove([key]);
    }
  }

  private applyFault() {
    if (this.isKilled) throw new Error('The app was killed');
    if (!this.fault) return;
    this.fault.remainingWriteCount -= 1;
    if (this.fault.remainingWriteCount >= 0) return;
    this.isKilled = this.fault.kind === 'kill';
    this.fault = null;
    throw new Error('Simulated storage fault');
  }
}

/** Loses 30 % of requests or responses, delays 5 % past their timeout, and repeats 5 %. */
export function createFaultyNetwork(random, storage: FaultyStorage) {
  const lateRequests = [];

  async function deliverLateRequests() {
    for (const request of lateRequests.splice(0)) await request.send().catch(() => {});
  }

  async function interceptRequest(request) {
    const timeoutError = new AppError(
      'unreachable',
      `Simulated loss: method=${request.methodName}`,
    );
    if (storage.isKilled) throw timeoutError;
    if (random.hasChance(10)) await deliverLateRequests();

    const percentile = random.getInteger(1, 100);
    if (percentile > 40) return request.send();
    if (percentile > 35) {
      const repeatedRequest = request.send().catch(() => {});
      return request.send().finally(() => repeatedRequest);
    }
    if (percentile > 30) lateRequests.push(request);
    else if (percentile > 15) await request.send().catch(() => {});
    throw timeoutError;
  }

  return { interceptRequest, deliverLateRequests };
}
