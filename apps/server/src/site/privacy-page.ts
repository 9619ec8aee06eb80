import { ROUTES } from '@gatepost/api-schema';
import escapeHtml from 'escape-html';
import type { ServerContext } from '../core/server-context.ts';
import { renderPage } from '../links/render-page.ts';

export function getPrivacyPage({
  configuration,
}: Pick<ServerContext, 'configuration'>): string {
  const operatorName = escapeHtml(configuration.operatorName);
  const operatorContact = escapeHtml(configuration.operatorContact);
  return renderPage({
    title: 'Privacy policy',
    bodyHtml: `
    <h1>Privacy policy</h1>
    <p>This Gatepost service is run by <strong><bdi>${operatorName}</bdi></strong>. It has no advertising and no tracking, and your data is not sold.</p>

    <h2>What is stored, and why</h2>
    <ul>
      <li><strong>Your e-mail address,</strong> to send sign-in codes, alerts and reminders.</li>
      <li><strong>Your display name,</strong> so that people know who shares a gate with them or has accepted their link.</li>
      <li><strong>Each signed-in phone's name and public key,</strong> so that only your phones open your gates.</li>
      <li><strong>Your gates, places and shares,</strong> and each controller's state: its faults, its Wi-Fi network's name and, with a sensor, whether the gate is closed.</li>
      <li><strong>Activity:</strong> who opened a gate or tried to, how and when.</li>
      <li><strong>Your IP address,</strong> briefly, to limit abuse.</li>
    </ul>
    <p>Face and fingerprint data stay on your phone. A Wi-Fi password goes only to your controller. The app does not record where you are.</p>

    <h2>Who sees it</h2>
    <ul>
      <li>Only a gate's owner can read its Activity.</li>
      <li>The companies that host this service and deliver its e-mail handle data for that purpose.</li>
      <li>If you add a gate to your voice assistant, your phone gives its name to Apple's or Google's assistant.</li>
    </ul>

    <h2>How long it is kept</h2>
    <p>Your data is kept until you delete it. A removed gate's Activity is deleted after 30 days. Deleted data can remain in backups until they are replaced.</p>
    <p>You can delete your account under Account in the app, or <a href="${ROUTES.getDeletionPage.path}">on this site</a>. The owners of gates that were shared with you keep their Activity, under the label that they gave you.</p>

    <h2>Contact</h2>
    <p>For a copy of your data, a correction or a question: <strong><bdi>${operatorContact}</bdi></strong></p>`,
  });
}
