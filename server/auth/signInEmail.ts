import { SIGN_IN_CODE_LIFETIME_MIN } from '@shared/api';
import type { Locale } from '@shared/profile';
import type { EmailContent } from './mailer';

interface SignInEmailStrings {
  subject: string;
  heading: string;
  instruction: string;
  warning: string;
  tagline: string;
}

const STRINGS_BY_LOCALE: Record<Locale, SignInEmailStrings> = {
  en: {
    subject: 'Your Sutura sign-in code',
    heading: 'Your sign-in code',
    instruction: `Enter this code in the Sutura app. It works once, for ${SIGN_IN_CODE_LIFETIME_MIN} minutes.`,
    warning: 'Do not share the code with anyone. If you did not ask for it, ignore this email.',
    tagline: 'A private procedure logbook for doctors',
  },
  sk: {
    subject: 'Váš prihlasovací kód do aplikácie Sutura',
    heading: 'Váš prihlasovací kód',
    instruction: `Zadajte tento kód v aplikácii Sutura. Je jednorazový a platí ${SIGN_IN_CODE_LIFETIME_MIN} minút.`,
    warning: 'Kód nikomu neposkytujte. Ak ste oň nežiadali, tento e-mail ignorujte.',
    tagline: 'Súkromný denník výkonov pre lekárov',
  },
  cs: {
    subject: 'Váš přihlašovací kód do aplikace Sutura',
    heading: 'Váš přihlašovací kód',
    instruction: `Zadejte tento kód v aplikaci Sutura. Je jednorázový a platí ${SIGN_IN_CODE_LIFETIME_MIN} minut.`,
    warning: 'Kód nikomu nesdělujte. Pokud jste o něj nežádali, tento e-mail ignorujte.',
    tagline: 'Soukromý deník výkonů pro lékaře',
  },
};

/** Uses tables and inline styles, which all mail clients render, and loads no remote resource. */
function renderHtml(code: string, locale: Locale): string {
  const { subject, heading, instruction, warning, tagline } = STRINGS_BY_LOCALE[locale];
  return `<!doctype html>
<html lang="${locale}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${subject}</title>
</head>
<body style="margin:0;padding:32px 16px;background:#f5f7f8">
  <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:440px;font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;color:#14202a">
    <tr><td style="padding:0 4px 16px;font-size:22px;font-weight:700;color:#096b61">Sutura</td></tr>
    <tr><td style="padding:28px 24px;background:#fff;border:1px solid #d5dde2;border-radius:16px">
      <h1 style="margin:0 0 8px;font-size:22px;line-height:28px">${heading}</h1>
      <p style="margin:0;font-size:16px;line-height:24px">${instruction}</p>
      <p style="margin:24px 0;padding:16px 0 16px 8px;border:2px dashed #096b61;border-radius:12px;background:#eaf6f4;text-align:center;font-size:34px;font-weight:700;letter-spacing:8px">${code}</p>
      <p style="margin:0;font-size:14px;line-height:20px;color:#52616c">${warning}</p>
    </td></tr>
    <tr><td style="padding:16px 4px 0;font-size:13px;color:#52616c">${tagline}</td></tr>
  </table>
</body>
</html>`;
}

export function renderSignInEmail(code: string, locale: Locale): EmailContent {
  const { subject, heading, instruction, warning } = STRINGS_BY_LOCALE[locale];
  return {
    subject,
    text: `${heading}: ${code}\n\n${instruction}\n\n${warning}\n`,
    html: renderHtml(code, locale),
  };
}
