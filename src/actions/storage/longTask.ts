const TIME_SLICE_MS = 40;

export interface Progress {
  readonly completedCount: number;
  readonly totalCount: number;
}

export interface LongTaskOptions {
  readonly signal?: AbortSignal;
  readonly onProgress?: (progress: Progress) => void;
}

export class AbortError extends Error {
  constructor() {
    super('signal was aborted');
    this.name = 'AbortError';
  }
}

/** React Native's `AbortSignal` has no `throwIfAborted` method. */
function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AbortError();
}

/**
 * Maps `items` one at a time. After each time slice it reports progress and yields to the event loop, so
 * that the screen updates and Cancel is handled. Rejects with an `AbortError` once `signal` is aborted.
 */
export async function mapWithProgress<Item, Result>(
  items: readonly Item[],
  { signal, onProgress }: LongTaskOptions,
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartTime = performance.now();
  throwIfAborted(signal);
  for (const item of items) {
    results.push(await mapItem(item));
    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      onProgress?.({ completedCount: results.length, totalCount: items.length });
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = performance.now();
    }
    throwIfAborted(signal);
  }
  return results;
}
