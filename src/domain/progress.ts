/** Receives the completed fraction, 0 to 1. Work continues when the promise resolves. */
export type ProgressListener = (fraction: number) => Promise<void>;

/** About 10 ms of work without a JIT compiler. */
const CHUNK_ITEM_COUNT = 500;

export const ignoreProgress: ProgressListener = () => Promise.resolve();

/** Maps the progress of one stage onto the interval from start to end of the whole task. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress(start + fraction * (end - start));
}

export async function forEachChunk<TItem>(
  items: readonly TItem[],
  onProgress: ProgressListener,
  processChunk: (chunk: TItem[]) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_ITEM_COUNT) {
    processChunk(items.slice(startIndex, startIndex + CHUNK_ITEM_COUNT));
    await onProgress(Math.min(1, (startIndex + CHUNK_ITEM_COUNT) / items.length));
  }
}

export function forEachInChunks<TItem>(
  items: readonly TItem[],
  onProgress: ProgressListener,
  processItem: (item: TItem) => void,
): Promise<void> {
  return forEachChunk(items, onProgress, (chunk) => chunk.forEach(processItem));
}
