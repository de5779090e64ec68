/** Park and Miller's generator, whose products stay within a double's exact integers. */
const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** The same seed gives the same order on every device, so a resumed attempt looks as it did. */
export function shuffled<Item>(items: Item[], seed: string): Item[] {
  let state = [...seed].reduce((sum, char) => (sum * 131 + char.charCodeAt(0)) % MODULUS, 7) || 1;
  return items
    .map(item => ({ item, place: (state = (state * MULTIPLIER) % MODULUS) }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);
}
