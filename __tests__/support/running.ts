const running = [];
afterEach(async () => {
  for (const part of running.splice(0).reverse()) {
    await part.stop();
  }
});

export function stopAfterTest(part) {
  running.push(part);
  return part;
}
