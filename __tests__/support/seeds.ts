function seedsIn(range) {
  const [first, last = first] = range.split('-').map(Number);
  return Array.from({length: last - first + 1}, (_, at) => first + at);
}

/** Reads seeds and ranges of them, such as "17" or "1-30,417". */
export const seedsFrom = list => list.split(',').flatMap(seedsIn);
