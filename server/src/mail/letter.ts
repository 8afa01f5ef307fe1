import type { MailSection } from '@reef/core/mail/contract';
import { html } from '../pages/html';
import { PRODUCT_NAME } from '../pages/page';

export interface Letter {
  subject: string;
  intro?: string;
  sections?: MailSection[];
  link: { label: string; url: string };
  outro?: string;
  unsubscribeUrl?: string;
}

const asText = ({ link, unsubscribeUrl, ...letter }: Letter) =>
  [
    letter.intro ?? letter.subject,
    ...(letter.sections ?? []).map(({ heading, lines }) =>
      [
        heading,
        ...lines.map(({ title, detail }) => `- ${title}: ${detail}`),
      ].join('\n'),
    ),
    `${link.label}: ${link.url}`,
    letter.outro,
    unsubscribeUrl && `Unsubscribe: ${unsubscribeUrl}`,
  ]
    .filter(Boolean)
    .join('\n\n');

// Mail programs drop style sheets, so the styles are inline.
const sectionAsHtml = ({ heading, lines }: MailSection) =>
  html`<h2 style="margin: 24px 0 4px; font-size: 18px">${heading}</h2>
    ${lines.map(
      ({ title, detail, urgent }) =>
        html`<div style="padding: 8px 0; border-top: 1px solid #e0e5eb">
          <b style="color: ${urgent ? '#b42318' : '#111827'}">${title}</b
          ><br />${detail}
        </div>`,
    )}`;

const asHtml = ({
  subject,
  intro,
  sections = [],
  link,
  outro,
  unsubscribeUrl,
}: Letter) =>
  html`<div
    lang="en"
    style="max-width: 560px; margin: auto; background: #fff; color: #111827; font: 16px/1.5 system-ui, sans-serif"
  >
    <div style="padding: 20px; background: #0a3d62; color: #fff">
      ${PRODUCT_NAME}
      <h1 style="margin: 0; font-size: 22px">${subject}</h1>
    </div>
    <div style="padding: 4px 20px">
      ${intro && html`<p>${intro}</p>`} ${sections.map(sectionAsHtml)}
      <p>
        <a
          href="${link.url}"
          style="display: inline-block; padding: 12px 20px; border-radius: 12px; background: #0a3d62; color: #fff; text-decoration: none"
          >${link.label}</a
        >
      </p>
      <p style="color: #55616f; font-size: 14px">
        ${outro}
        ${unsubscribeUrl && html`<a href="${unsubscribeUrl}">Unsubscribe</a>`}
      </p>
    </div>
  </div>`.source;

export const renderLetter = (letter: Letter) => ({
  subject: letter.subject,
  text: asText(letter),
  html: asHtml(letter),
});
