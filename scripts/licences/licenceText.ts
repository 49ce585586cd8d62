const COPYRIGHT = /^(Copyright\b|©|All rights reserved)/i;
const TITLE = /^[#( ]*(The )?(MIT|ISC|BSD \S+) Licen[sc]e( \(MIT\))?\)?$/i;

/** Parts the opening copyright lines from the terms, which many packages share, and unwraps the terms for narrow screens. */
export function splitLicence(text: string): {notice: string; terms: string} {
  const lines = text.split('\n').map(line => line.trim());
  const start = lines.findIndex(
    line => line && !COPYRIGHT.test(line) && !TITLE.test(line),
  );
  const paragraphs = lines
    .slice(start)
    .join('\n')
    .trim()
    .split(/\n{2,}/);
  return {
    notice: lines
      .slice(0, start)
      .filter(line => COPYRIGHT.test(line))
      .join('\n'),
    terms: paragraphs.map(words => words.replace(/\s+/g, ' ')).join('\n\n'),
  };
}
