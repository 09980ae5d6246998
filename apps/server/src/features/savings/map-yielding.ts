import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** `items.map(transform)`, with a turn of the event loop after each item, so that commands go on. */
export async function mapYielding<Item, Result>(
  items: readonly Item[],
  transform: (item: Item) => Result,
): Promise<Result[]> {
  const results = [];
  for (const item of items) {
    results.push(transform(item));
    await yieldToEventLoop();
  }
  return results;
}
