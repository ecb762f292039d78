import {COLORS, renderHtmlDocument, renderParagraph} from '../mail/htmlLayout';
import type {MailContent} from '../mail/sendMail';

export const buildCodeMail = (
  code: string,
  lifetimeMinutes: number,
): MailContent => {
  const instruction = 'Enter this code in Rollsheet to sign in.';
  const validity = `It works once, for the next ${lifetimeMinutes} minutes.`;
  const footnote =
    'Didn’t ask for a code? You can ignore this email. Nobody can sign in without it.';
  return {
    subject: `${code} is your Rollsheet sign-in code`,
    text: [instruction, code, validity, footnote].join('\n\n'),
    html: renderHtmlDocument({
      title: 'Your sign-in code',
      bodyHtml: [
        renderParagraph(instruction),
        `<p style="margin:24px 0;padding:20px 0 20px 8px;border-radius:12px;background:${COLORS.surfaceRaised};color:${COLORS.accent};font-size:40px;line-height:48px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>`,
        renderParagraph(validity),
      ].join('\n'),
      footnote,
    }),
  };
};
