interface Random {
  /** Returns a number from 0 up to, but excluding, 1. */
  getFraction(): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A Park–Miller generator: the same positive `seed` gives the same data in every run. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;

  function getFraction(): number {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }

  return {
    getFraction,
    pickItem(items) {
      const item = items[Math.floor(getFraction() * items.length)];
      if (item === undefined) throw new Error("items is empty");
      return item;
    },
  };
}
