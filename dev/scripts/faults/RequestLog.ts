import axios, { type AxiosAdapter, isAxiosError } from 'axios';

import { getPercentile } from '../../percentile';

const NO_RESPONSE = 'no response';
const sendRequest = axios.getAdapter('http');

/** Records the status and duration of each request that goes through `adapter`. */
export class RequestLog {
  inFlightCount = 0;
  private readonly countsByStatus = new Map<string, number>();
  private readonly successDurations: number[] = [];

  readonly adapter: AxiosAdapter = async (request) => {
    const start = performance.now();
    this.inFlightCount += 1;
    try {
      const response = await sendRequest(request);
      this.successDurations.push(performance.now() - start);
      this.countStatus(response.status);
      return response;
    } catch (error) {
      this.countStatus(isAxiosError(error) ? error.response?.status : undefined);
      throw error;
    } finally {
      this.inFlightCount -= 1;
    }
  };

  getSuccessCount(): number {
    return this.successDurations.length;
  }

  /** Returns the statuses other than success and the 503 of an unavailable database. */
  listUnexpectedStatuses(): string[] {
    const expectedStatuses = ['200', '503', NO_RESPONSE];
    return [...this.countsByStatus.keys()].filter((status) => !expectedStatuses.includes(status));
  }

  formatCounts(): string {
    return [...this.countsByStatus].map(([status, count]) => `${status}: ${count}`).join(', ');
  }

  formatLatencies(): string {
    return [50, 95, 99, 100]
      .map(
        (percent) => `p${percent} ${getPercentile(this.successDurations, percent).toFixed(0)} ms`,
      )
      .join(', ');
  }

  private countStatus(status: number | undefined): void {
    const key = String(status ?? NO_RESPONSE);
    this.countsByStatus.set(key, (this.countsByStatus.get(key) ?? 0) + 1);
  }
}
