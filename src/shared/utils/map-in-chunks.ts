import { chunkItems } from "core/collections";

const CHUNK_SIZE = 250;

export type ProgressListener = (completedRatio: number) => void;

/** Like `items.map`, but lets the screen update between chunks. */
export async function mapInChunks<Item, Result>(
  items: readonly Item[],
  transform: (item: Item) => Result,
  onProgress?: ProgressListener
): Promise<Result[]> {
  const results: Result[] = [];
  for (const chunk of chunkItems(items, CHUNK_SIZE)) {
    if (results.length > 0) {
      onProgress?.(results.length / items.length);
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    results.push(...chunk.map(transform));
  }
  return results;
}
