import {html, raw} from 'hono/html';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  body { max-width: 40rem; margin: 0 auto; padding: 1rem; }
  nav { display: flex; flex-wrap: wrap; gap: .25rem 1rem; padding-bottom: .75rem; border-bottom: 1px solid #8886; }
  nav strong { width: 100%; }
  h1 { font-size: 1.5rem; } h2 { font-size: 1.1rem; margin: 0 0 .5rem; }
  section { margin: .75rem 0; padding: 1rem; border: 1px solid #8886; border-radius: .75rem; }
  section p { margin: 0 0 .5rem; }
  label { display: block; margin-bottom: .75rem; }
  input:not([type=checkbox]), select { display: block; box-sizing: border-box; width: 100%; }
  input, select, button { font: inherit; padding: .55rem .9rem; border: 1px solid #888; border-radius: .5rem; }
  button { margin: .25rem .25rem 0 0; cursor: pointer; }
  button:first-of-type { background: #1f7a3d; border-color: #1f7a3d; color: #fff; }
  pre { white-space: pre-wrap; overflow-wrap: anywhere; margin: 0; }
  [role=alert] { color: light-dark(#bb2538, #ff7a86); }
`;

export const page = (title: string, content: unknown) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · GitHub stand-in</title>
        ${raw(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <nav>
          <strong>GitHub stand-in</strong>
          <a href="/login/device">Device</a>
          <a href="/pulls">Pull requests</a>
          <a href="/settings/applications">Applications</a>
          <a href="/settings/tokens">Tokens</a>
        </nav>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;

export const actionButton = (action: string, label: string) =>
  html`<button name="action" value="${action}">${label}</button>`;
