import { hash } from 'node:crypto';

/** The same `seed` gives the same sequence. */
export function createRandom(seed: string) {
  let drawCount = 0;

  function drawInteger(min: number, max: number): number {
    const bits = hash('sha256', `${seed} ${drawCount++}`, 'buffer').readUInt32BE();
    return min + (bits % (max - min + 1));
  }

  return {
    drawInteger,
    drawChance: (probabilityPct: number) => drawInteger(1, 100) <= probabilityPct,
    pickItem: <Item>(items: Item[]) => items[drawInteger(0, items.length - 1)],
  };
}

export type Random = ReturnType<typeof createRandom>;
