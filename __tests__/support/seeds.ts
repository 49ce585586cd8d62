/** "1-30" is a range of seeds, and "17" is one. */
export function seedsFrom(range) {
  const [first, last = first] = range.split('-').map(Number);
  return Array.from({length: last - first + 1}, (_, at) => first + at);
}
