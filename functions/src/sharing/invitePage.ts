import {createHash} from 'node:crypto';
import {onRequest} from 'firebase-functions/v2/https';
import {
  renderButton,
  renderHtmlDocument,
  renderParagraph,
} from '../mail/htmlLayout';

/** Runs in the browser, the only place that sees the token in the fragment. */
const PAGE_SCRIPT = `
const token = location.hash.slice(1);
if (/^[A-Za-z0-9_-]{43}$/.test(token)) {
  const appUrl = 'rollsheet://invite/' + token;
  document.querySelector('#complete a').href = appUrl;
  // Desktop browsers show an error for a scheme that no app handles.
  if (matchMedia('(pointer: coarse)').matches) {
    location.href = appUrl;
  }
} else {
  document.querySelector('h1').textContent = 'This link is incomplete';
  document.querySelector('#complete').hidden = true;
  document.querySelector('#incomplete').hidden = false;
}
`;

const PAGE_HTML = renderHtmlDocument({
  title: 'You’re invited to a project',
  bodyHtml: `<div id="complete">
${renderParagraph('Open Rollsheet and sign in with the address that received the invite.')}
${renderButton('Open in Rollsheet', 'rollsheet://invite')}
${renderParagraph('Nothing happened? Install Rollsheet on your phone, then open this link there, or copy it and paste it into the app.')}
</div>
<div id="incomplete" hidden>
${renderParagraph('Part of the link is missing. Open it again from the invite email, or ask the project’s owner to resend it.')}
</div>
<script>${PAGE_SCRIPT}</script>`,
  footnote: 'Rollsheet keeps camera reports for film crews.',
});

const SCRIPT_HASH = createHash('sha256').update(PAGE_SCRIPT).digest('base64');

/** Mail apps strip `rollsheet://` links, so an invite links to this page. */
export const invite = onRequest((_request, response) => {
  response
    .set({
      'Content-Security-Policy': `default-src 'none'; script-src 'sha256-${SCRIPT_HASH}'; style-src 'unsafe-inline'; base-uri 'none'; frame-ancestors 'none'`,
      'Referrer-Policy': 'no-referrer',
      'X-Content-Type-Options': 'nosniff',
      'X-Robots-Tag': 'noindex',
      'Cache-Control': 'public, max-age=3600',
    })
    .type('html')
    .send(PAGE_HTML);
});
