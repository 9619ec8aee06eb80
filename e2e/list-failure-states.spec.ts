import { createGate } from '@gatepost/dev-server/fixtures';
import {
  REFUSAL_MESSAGE,
  startInMemoryApiServer,
} from '@gatepost/dev-server/in-memory/start-in-memory-server';

import { expect, test } from './support/fixtures.ts';
import {
  getVisibleText,
  openGateScreen,
  tapButton,
} from './support/screen-actions.ts';

for (const [screenName, routeName, emptyTitle] of [
  ['Share', 'listShares', 'Not shared with anyone'],
  ['Activity', 'listEvents', 'No openings yet'],
]) {
  test(`${screenName} handles a slow, down and refusing server`, async ({
    stack,
    simulator,
  }) => {
    const server = await startInMemoryApiServer({ clock: simulator.clock });
    try {
      const owner = await stack.addPhone({ server, hasFakePush: true });
      const gate = await createGate(server, owner);
      const { page } = owner;
      server.setMode('slow', [routeName]);
      await openGateScreen(owner, gate, screenName);
      await expect(
        page.getByRole('heading', { name: screenName, exact: true })
      ).toBeVisible();
      await expect(
        page.getByRole('progressbar', { name: 'Loading' })
      ).toBeVisible();

      server.setMode('down', [routeName]);
      await expect(page.getByRole('alert')).toContainText(
        "Can't reach the server"
      );
      server.setMode('refusing', [routeName]);
      await tapButton(page, 'Retry');
      await expect(page.getByRole('alert')).toContainText(REFUSAL_MESSAGE);
      server.setMode('normal');
      await tapButton(page, 'Retry');
      await expect(getVisibleText(page, emptyTitle)).toBeVisible();

      server.setMode('down', [routeName]);
      await owner.emitPushMessage({ type: 'events_changed', gateId: gate.id });
      await expect(getVisibleText(page, "Couldn't refresh")).toBeVisible();
      await expect(getVisibleText(page, emptyTitle)).toBeVisible();
    } finally {
      await server.stopServer();
    }
  });
}
