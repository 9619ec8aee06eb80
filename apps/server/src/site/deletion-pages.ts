import { ROUTES } from '@gatepost/api-schema';
import escapeHtml from 'escape-html';
import { renderPage } from '../links/render-page.ts';

const TITLE = 'Delete your account';

const CONSEQUENCES_HTML = `
  <ul>
    <li>Your e-mail address, name, places, gates, shares and Activity are deleted, and your phones are signed out. This can't be undone.</li>
    <li>A controller that is offline keeps opening for the people you shared it with, until it connects, their offline access expires or you reset it with its button.</li>
    <li>Other owners keep their Activity, under the label that they gave you.</li>
  </ul>`;

function renderField(
  label: string,
  attributesHtml: string,
  error?: string
): string {
  const errorAttributes = error
    ? 'aria-invalid="true" aria-describedby="error"'
    : '';
  return `
    <label for="field">${label}</label>
    <input id="field" ${attributesHtml} ${errorAttributes} required autocapitalize="none" spellcheck="false">
    ${error ? `<p id="error" class="error" role="alert">${escapeHtml(error)}</p>` : ''}`;
}

export function renderEmailStep(email = '', error?: string): string {
  const attributesHtml = `name="email" value="${escapeHtml(email)}" inputmode="email" autocomplete="email"`;
  return renderPage({
    title: TITLE,
    bodyHtml: `
      <h1>${TITLE}</h1>
      ${CONSEQUENCES_HTML}
      <p>The <a href="${ROUTES.getPrivacyPage.path}">privacy policy</a> has the details. To confirm that the account is yours, we e-mail you a code.</p>
      <form method="post">
        ${renderField('E-mail address', attributesHtml, error)}
        <button>Send code</button>
      </form>`,
  });
}

export function renderCodeStep(email: string, error?: string): string {
  return renderPage({
    title: TITLE,
    bodyHtml: `
      <h1>Check your e-mail</h1>
      <p>Paste the code from the newest deletion e-mail that we sent to <strong><bdi>${escapeHtml(email)}</bdi></strong>, or <a href="${ROUTES.getDeletionPage.path}">start again</a>.</p>
      <form method="post">
        <input type="hidden" name="email" value="${escapeHtml(email)}">
        ${renderField('Code', 'name="code" autocomplete="one-time-code"', error)}
        <button>Delete my account</button>
      </form>`,
  });
}

export function renderCompletion(email: string): string {
  return renderPage({
    title: 'Account deleted',
    bodyHtml: `
      <h1>Account deleted</h1>
      <p>There is now no Gatepost account for <strong><bdi>${escapeHtml(email)}</bdi></strong>.</p>
      <p>If you had a controller without Wi-Fi, reset it with the button on its board.</p>`,
  });
}
