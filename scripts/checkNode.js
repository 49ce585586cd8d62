// Metro's server calls this, and would stop with a stack trace.
if (!Promise.withResolvers) {
  console.error(
    `Metro needs Node 22.13 or later, and this is ${process.versions.node}.`,
  );
  process.exit(1);
}
