import type { FastifyReply } from 'fastify';

const STYLE = `
  :root { color-scheme: light dark; font: 17px/1.4 system-ui, sans-serif; }
  main { max-width: 24rem; margin: 3rem auto; padding: 0 1rem; }
  h1 { font-size: 1.5rem; }
  form { display: grid; gap: 0.75rem; }
  label { font-weight: 600; }
  input, button { box-sizing: border-box; width: 100%; min-height: 48px; padding: 0 0.75rem; font: inherit; border: 1px solid GrayText; border-radius: 8px; }
  button { background: none; }
  button:first-of-type { background: CanvasText; color: Canvas; font-weight: 600; }
`;

/** Sends a fake provider's page, sized for a phone. Neither `title` nor `bodyHtml` is escaped. */
export function sendDevPage(reply: FastifyReply, title: string, bodyHtml: string): FastifyReply {
  reply.header('content-security-policy', "default-src 'unsafe-inline'");
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>${title}</title>
      <style>${STYLE}</style>
      <main><h1>${title}</h1>${bodyHtml}</main>
    </html>`);
}
