import { escape } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import type { LocalAppleServer } from './apple/localAppleServer';
import { EDITOR_EMAIL, TEST_LOGINS } from './logins/testLogins';
import type { Mailbox, ReceivedMail } from './mailbox/mailbox';

const row = (title: string, detail: string, control: string) =>
  `<li><div><b>${escape(title)}</b><br><small>${escape(detail)}</small></div>${control}</li>`;

const mailRow = ({ to, link = '', code }: ReceivedMail) =>
  row(to, code ? `Code ${code}` : 'No code', `<a href="${escape(link)}">Open link</a>`);

const choice = (name: string, title: string, detail: string, values: string[]) =>
  row(
    title,
    detail,
    `<select name="${name}" aria-label="${title}">${values.map(value => `<option>${value}</option>`).join('')}</select>`,
  );

const page = (mail: ReceivedMail[]) => `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>Celerate dev mailbox</title><link rel="icon" href="/favicon.svg">
<style>
  body { font: 16px/1.5 system-ui, sans-serif; max-width: 640px; margin: auto; padding: 16px; background: #fff9c4 }
  ul { padding: 0 } small { color: #555 } b { overflow-wrap: anywhere }
  li { display: flex; gap: 16px; justify-content: space-between; align-items: center; margin: 8px 0; padding: 12px 16px; border-radius: 12px; background: white }
  a, button, select { flex: none; padding: 10px 16px; border: 0; border-radius: 8px; background: gold; color: black; font: inherit; text-decoration: none; cursor: pointer }
  a { background: black; color: white }
</style>
<h1>Dev mailbox</h1>
<ul>${mail.slice(0, 20).map(mailRow).join('') || '<li>No mail yet. Ask for a sign-in link, then reload.</li>'}</ul>
<h2>Test logins</h2>
<ul>${TEST_LOGINS.map(({ email, about }) => row(email, about, `<button value="${email}">Send link</button>`)).join('')}</ul>
<h2>Stand-ins in this browser</h2>
<ul>
${choice('dev-store', 'Purchases', 'What the local store does', ['succeed', 'cancel', 'fail'])}
${choice('dev-apple', 'Sign in with Apple', 'Signs in apple@celerate.test', ['off', 'on'])}
</ul>
<script>
  for (const button of document.querySelectorAll('button')) button.onclick = async () => {
    const body = JSON.stringify({ email: button.value, opens: button.value === '${EDITOR_EMAIL}' ? 'admin' : 'app' });
    const response = await fetch('/auth/magic-link', { method: 'POST', headers: { 'content-type': 'application/json' }, body });
    if (response.ok) location.assign('/dev'); else alert((await response.json()).message);
  };
  for (const select of document.querySelectorAll('select')) {
    select.value = localStorage.getItem(select.name) ?? select.value;
    select.onchange = () => localStorage.setItem(select.name, select.value);
  }
</script></html>`;

export function addDevPage(app: FastifyInstance, mailbox: Mailbox, apple: LocalAppleServer): void {
  app.get('/dev', (_, reply) => {
    reply.raw.removeHeader('content-security-policy');
    return reply.type('text/html').send(page(mailbox.received));
  });
  app.post('/dev/apple-credential', () => apple.authorize());
}
