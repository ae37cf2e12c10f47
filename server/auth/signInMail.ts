import { escape } from 'es-toolkit';
import { MINUTE } from '../../core/time/dates';
import { LINK_LIFE } from '../../core/wire/limits';
import type { Mail } from './mailer';

export function signInMail(to: string, link: string, code: string | null): Mail {
  const codeLead = 'Reading this on another device? Enter this code in the app:';
  const footer = `It works once, for ${LINK_LIFE / MINUTE} minutes. If you did not ask to sign in, you can ignore this email.`;
  return {
    to,
    subject: 'Sign in to Celerate',
    text: [
      'Open this link to sign in to Celerate:',
      link,
      ...(code ? [`${codeLead} ${code}`] : []),
      footer,
    ].join('\n\n'),
    html: `<div style="font-family:Helvetica,Arial,sans-serif;font-size:16px;line-height:24px;max-width:440px">
<h1 style="font-size:24px">Sign in to Celerate</h1>
<p><a href="${escape(link)}" style="display:inline-block;padding:12px 24px;border-radius:8px;background:gold;color:black;font-weight:bold;text-decoration:none">Sign in</a></p>
${code ? `<p>${codeLead}</p><p style="font:bold 28px monospace;letter-spacing:4px">${code}</p>` : ''}
<p style="font-size:14px">${footer}</p>
</div>`,
  };
}
