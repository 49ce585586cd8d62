import {readFileSync} from 'node:fs';
import path from 'node:path';

/** Each is a list entry, named by its opening words in bold. */
function documentedNames() {
  const page = readFileSync(
    path.join(__dirname, '../../../docs/github.md'),
    'utf8',
  );
  const section = page
    .split(/^## /m)
    .find(text => text.startsWith('Assumptions'));
  return [...section.matchAll(/^- (?:\*\*(.+?)\.\*\*|(.+))/gm)].map(
    ([, name, text]) => name ?? text,
  );
}

/**
 * Gives `assumption(name, check)`, a test whose check may return what it lacks
 * to run. Every assumption in the docs is reported on when the file ends.
 */
export function reportOnAssumptions() {
  const results = new Map(
    documentedNames().map(name => [name, 'not checked: try it by hand']),
  );

  afterAll(() => {
    const lines = [...results].map(([name, result]) => `  ${name}: ${result}`);
    if (globalThis.mayUseRealHost) {
      process.stdout.write(
        `\nAssumptions in docs/github.md\n${lines.join('\n')}\n\n`,
      );
    }
  });

  return (name, check) => {
    results.set(name, 'not checked: its test didn’t run');
    test(`${name} holds`, async () => {
      results.set(name, 'FAILED');
      const lack = await check();
      results.set(name, lack ? `not checked: needs ${lack}` : 'holds');
    });
  };
}
