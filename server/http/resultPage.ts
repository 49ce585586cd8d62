import {html} from 'hono/html';

/** What the browser shows when GitHub sends it back. */
export const resultPage = (title: string, detail: string) =>
  html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="color-scheme" content="light dark" />
      <title>${title} · Laneway</title>
      <style>
        main {
          max-width: 26rem;
          margin: 25vh auto 0;
          padding: 0 1.5rem;
          font:
            1rem/1.5 system-ui,
            sans-serif;
          text-align: center;
        }
        h1 {
          font-size: 1.5rem;
        }
      </style>
      <main>
        <h1>${title}</h1>
        <p>${detail}</p>
        <p>Close this page to return to Laneway.</p>
      </main>
    </html>`;
