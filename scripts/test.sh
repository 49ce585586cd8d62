#!/bin/sh
# Runs Jest beside Playwright, since each alone leaves cores idle as it starts and ends.
if [ $# -gt 0 ]; then
  echo 'npm test runs everything. For one file, use `npx jest` or `npx playwright test`.' >&2
  exit 2
fi

report=$(mktemp)
trap 'rm -f "$report"' EXIT

# No core is free for V8's helper threads, so they get less to do.
run() {
  node --single-threaded-gc --max-semi-space-size=64 --no-turbo-inlining "$@"
}

# Playwright's report is short unless a test failed, so no failure scrolls out of sight.
run node_modules/.bin/playwright test --reporter dot >"$report" 2>&1 &
run node_modules/.bin/jest
status=$?

wait $! || status=$?
cat "$report"
exit $status
