import {
  ENCODED_SHARE_LINK_PREFIX,
  ROUTES,
  SHARE_LINK_PATH,
} from '@gatepost/api-schema';
import escapeHtml from 'escape-html';
import type { ServerContext } from '../core/server-context.ts';
import { renderPage } from './render-page.ts';

const TITLE = 'A gate was shared with you';

/** It makes no request, so the token in the fragment stays in the browser. */
const SCRIPT = `
const link = location.href.replace('${ENCODED_SHARE_LINK_PREFIX}', '${SHARE_LINK_PATH}#');
history.replaceState(null, '', link);
document.getElementById('incomplete').hidden = /^#[\\w-]{43}/.test(location.hash);

const button = document.getElementById('copy');
button.hidden = false;
button.addEventListener('click', async () => {
  try {
    await navigator.clipboard.writeText(location.href);
    button.textContent = 'Link copied';
  } catch {
    document.getElementById('copy-failure').hidden = false;
  }
});
`;

function renderStoreLink(label: string, url: string | undefined): string {
  return url === undefined
    ? ''
    : `<a class="button" href="${escapeHtml(url)}">${label}</a>`;
}

export function getLandingScript(): string {
  return SCRIPT;
}

/** The same for every link, so it reveals nothing about a gate. */
export function getLandingPage({
  configuration,
}: Pick<ServerContext, 'configuration'>): string {
  return renderPage({
    title: TITLE,
    bodyHtml: `<h1>${TITLE}</h1>
    <p id="incomplete" class="error" hidden>This link is incomplete. Ask for it to be sent again.</p>
    <ol>
      <li>Install the Gatepost app on your phone.</li>
      <li>Tap the link again after installing.</li>
    </ol>
    ${renderStoreLink('Download on the App Store', configuration.appStoreUrl)}
    ${renderStoreLink('Get it on Google Play', configuration.playStoreUrl)}
    <h2>Already have the app?</h2>
    <p>Copy the link. In Gatepost, open the menu, choose <strong>Add a shared gate</strong> and paste it.</p>
    <button id="copy" class="secondary" aria-live="polite" hidden>Copy link</button>
    <p id="copy-failure" class="error" role="alert" hidden>This browser can't copy it. Copy the link from your message instead.</p>
    <script type="module" src="${ROUTES.getLandingScript.path}"></script>`,
  });
}
