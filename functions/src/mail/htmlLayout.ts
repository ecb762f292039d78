import escape from 'lodash/escape';

// Mail clients drop style sheets, SVG and remote images, so the layout and the
// brand mark are tables and inline styles.

export const COLORS = {
  background: '#0C0D10',
  surface: '#17191E',
  surfaceRaised: '#22252C',
  textPrimary: '#F4F5F7',
  textSecondary: '#A3A9B5',
  accent: '#FFB224',
  onAccent: '#1A1200',
} as const;

const FONT_FAMILY =
  "Inter,-apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const TABLE = 'table role="presentation" cellpadding="0" cellspacing="0"';

const CLAPPER_STRIPES = [0, 1, 2, 3, 4, 5, 6]
  .map(
    index =>
      `<td height="6" bgcolor="${index % 2 === 0 ? COLORS.textPrimary : COLORS.background}"></td>`,
  )
  .join('');

const BRAND_HEADER = `<${TABLE}><tr>
<td width="32" aria-hidden="true">
<${TABLE} width="32" style="transform:rotate(-8deg) skewX(-20deg);margin-bottom:4px"><tr>${CLAPPER_STRIPES}</tr></table>
<div style="padding:4px 0;border-radius:4px;background:${COLORS.textPrimary}">
<div style="width:8px;height:8px;margin:0 auto;border:3px solid ${COLORS.accent};border-radius:50%"></div>
</div>
</td>
<td style="padding:6px 0 0 12px;font-size:20px;font-weight:700;color:${COLORS.textPrimary}">Rollsheet</td>
</tr></table>`;

export const renderParagraph = (text: string): string =>
  `<p style="margin:12px 0 0;font-size:16px;line-height:24px;color:${COLORS.textSecondary}">${escape(text)}</p>`;

export const renderButton = (label: string, url: string): string =>
  `<a href="${escape(url)}" style="display:block;margin:24px 0;padding:16px;border-radius:14px;background:${COLORS.accent};color:${COLORS.onAccent};font-size:17px;line-height:22px;font-weight:600;text-align:center;text-decoration:none">${escape(label)}</a>`;

interface HtmlDocument {
  title: string;
  /** Trusted markup: escape any user text in it. */
  bodyHtml: string;
  footnote: string;
}

export const renderHtmlDocument = ({
  title,
  bodyHtml,
  footnote,
}: HtmlDocument): string => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="dark">
<title>${escape(title)}</title>
</head>
<body style="margin:0;background:${COLORS.background}">
<${TABLE} width="100%" bgcolor="${COLORS.background}"><tr><td align="center" style="padding:32px 16px">
<${TABLE} width="100%" style="max-width:480px;table-layout:fixed;font-family:${FONT_FAMILY};text-align:left;overflow-wrap:break-word">
<tr><td style="padding:0 0 24px">${BRAND_HEADER}</td></tr>
<tr><td bgcolor="${COLORS.surface}" style="padding:24px;border-radius:16px">
<h1 style="margin:0;font-size:26px;line-height:32px;color:${COLORS.textPrimary}">${escape(title)}</h1>
${bodyHtml}
</td></tr>
<tr><td style="padding:16px 24px 0;font-size:13px;line-height:19px;color:${COLORS.textSecondary}">${escape(footnote)}</td></tr>
</table>
</td></tr></table>
</body>
</html>`;
