import { createHash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import { Html, html } from './html';

export const PRODUCT_NAME = 'Reef Aquarium Manager';

const STYLE = new Html(`<style>
:root { color-scheme: light dark; --page: #f3f5f8; --card: #fff; --ink: #111827; --line: #e0e5eb; --primary: #0a3d62; --bad: #b42318 }
@media (prefers-color-scheme: dark) { :root { --page: #0a131c; --card: #14212e; --ink: #eef3f8; --line: #263748; --primary: #8cc6f2; --bad: #ff9a90 } }
* { box-sizing: border-box }
body { margin: 0; background: var(--page); color: var(--ink); font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
header { padding: 24px max(20px, 50% - 20rem); background: #0a3d62; color: #fff }
header p { margin: 0; color: #c3daec; font-size: .75rem; font-weight: 700; letter-spacing: .05em; text-transform: uppercase }
h1 { margin: 0; font-size: 1.5rem }
h2 { margin: 1.25rem 0 -.75rem; font-size: 1.05rem }
main { margin: 16px max(16px, 50% - 20rem); padding: 4px 20px; border: 1px solid var(--line); border-radius: 16px; background: var(--card) }
a { color: var(--primary) }
form { display: grid; gap: 8px; margin: 16px 0 20px }
label { font-weight: 600 }
input, button, .button { min-height: 48px; padding: 0 16px; border: 1px solid #8492a2; border-radius: 12px; background: none; font: inherit }
button, .button { display: grid; place-items: center; margin-top: 8px; border: 0; background: var(--primary); color: var(--card); font-weight: 600; text-decoration: none; cursor: pointer }
button:active, .button:active { opacity: .7 }
.check { display: flex; align-items: center; gap: 10px; font-weight: 400 }
.check input { width: 22px; margin: 0; accent-color: var(--primary) }
[role=alert] { color: var(--bad) }
</style>`);

const REVEAL = `for (const box of document.querySelectorAll('[data-reveals]'))
  box.onchange = () => document.getElementById(box.dataset.reveals).type = box.checked ? 'text' : 'password'`;

const SCRIPT = new Html(`<script>${REVEAL}</script>`);

const POLICY = [
  "default-src 'none'",
  `script-src 'sha256-${createHash('sha256').update(REVEAL).digest('base64')}'`,
  "style-src 'unsafe-inline'",
  "img-src 'self'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

export const showPassword = (inputId: string) =>
  html`<label class="check"
      ><input
        type="checkbox"
        autocomplete="off"
        data-reveals="${inputId}"
      />Show password</label
    >${SCRIPT}`;

/** A page outside the app, for links that open in any browser. */
export const sendPage = (reply: FastifyReply, title: string, content: Html) =>
  reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', POLICY)
    .send(
      html`<!doctype html>
        <html lang="en">
          <head>
            <meta charset="utf-8" />
            <meta
              name="viewport"
              content="width=device-width, initial-scale=1"
            />
            <title>${title} · ${PRODUCT_NAME}</title>
            ${STYLE}
          </head>
          <body>
            <header>
              <p>${PRODUCT_NAME}</p>
              <h1>${title}</h1>
            </header>
            <main>${content}</main>
          </body>
        </html>`.source,
    );
