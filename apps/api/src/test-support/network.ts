import type { Connection } from '@mandarin/study/sync';
import type { Send } from './api-user';

export const FAULTS = ['request lost', 'reply lost', 'repeated', 'late', 'stalled', '500', '500 after', '401'] as const;

/** A `portal` is a Wi-Fi sign-in page that answers in the server's place. */
type Fault = (typeof FAULTS)[number] | 'portal';

const refusal = (status: number, error: string) => Response.json({ error, message: error }, { status });

/** The network between one device and the API, which can fail, stall or answer 401, and that device's timers. */
export class Network implements Connection {
  readonly address = '';
  /** What befalls the next requests, one entry each. Null is nothing. */
  faults: (Fault | null)[] = [];
  /** The path of every request so far. */
  readonly paths: string[] = [];
  /** Runs between the server's answer and its arrival. */
  beforeReply?: (path: string) => Promise<void>;
  readonly timers = new Set<{ task: () => void; ms: number }>();
  private readonly late: (() => unknown)[] = [];

  constructor(private readonly send: Send) {}

  /** Timers run only when a test runs them. */
  schedule = (task: () => void, ms: number) => {
    const timer = { task, ms };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  fetch = async (path: string, { signal, ...init }: RequestInit): Promise<Response> => {
    signal?.throwIfAborted();
    this.paths.push(path);
    const deliver = async () => this.send(path, init);
    const fault = this.faults.shift();
    if (fault === '401') return refusal(401, 'not-signed-in');
    if (fault === 'portal') return new Response('<h1>Welcome to our Wi-Fi</h1>');
    if (fault === '500') return refusal(500, 'server-fault');
    if (fault === 'stalled') return new Promise((_, reject) => signal?.addEventListener('abort', reject));
    if (fault === 'late') this.late.push(deliver);
    if (fault === 'late' || fault === 'request lost') throw new TypeError('Network request failed');

    if (fault === 'repeated') await deliver();
    const response = await deliver();
    await this.beforeReply?.(path);
    signal?.throwIfAborted();
    if (fault === 'reply lost') throw new TypeError('Network request failed');
    return fault === '500 after' ? refusal(502, 'bad-gateway') : response;
  };

  /** The requests that were given up on reach the server after all, the newest first. */
  async deliverLate(): Promise<void> {
    for (const deliver of this.late.splice(0).reverse()) await deliver();
  }

  /** Runs the timers that are set, and returns how long they were set for. */
  runTimers(): number[] {
    const due = [...this.timers];
    this.timers.clear();
    for (const { task } of due) task();
    return due.map(({ ms }) => ms);
  }
}
