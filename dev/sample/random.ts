export interface Random {
  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

export const getItem = <Item>(items: readonly Item[], index: number): Item => {
  const item = items.at(index);
  if (item === undefined) {
    throw new RangeError(`index ${index} is outside ${items.length} items`);
  }
  return item;
};

/** A linear congruential generator: equal seeds give equal sequences. */
export const createRandom = (seed: number): Random => {
  const modulus = 2 ** 32;
  let state = seed % modulus;
  const getFraction = (): number => {
    state = (state * 1664525 + 1013904223) % modulus;
    return state / modulus;
  };
  const getInteger = (min: number, max: number): number =>
    min + Math.floor(getFraction() * (max - min + 1));
  return {
    getInteger,
    getBoolean: probability => getFraction() < probability,
    pickItem: items => getItem(items, getInteger(0, items.length - 1)),
  };
};
