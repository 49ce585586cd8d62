/** A Lehmer generator, so that a seed always gives the same rolls. */
export function dice(seed: number) {
  let state = 1 + ((seed * 7919) % 2_147_483_646);
  const roll = (sides: number) => {
    state = (state * 48_271) % 2_147_483_647;
    return Math.floor((state / 2_147_483_647) * sides);
  };
  const pick = <Choice>(choices: readonly Choice[]) =>
    choices[roll(choices.length)];
  const few = <Choice>(choices: Choice[]) =>
    choices.filter(() => roll(choices.length + 1) === 0);
  return {roll, pick, few};
}

export type Dice = ReturnType<typeof dice>;
