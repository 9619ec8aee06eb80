import type { Guest } from './guest.ts';
import { readManualBlock } from './manual.ts';

export const CONTROLLER_ID = 'GP-BOARD-1';

/**
 * Follows "Set up the board" in docs/controller.md, with every optional part.
 * The gatepost_board module stands in for the overlays in config.txt.
 */
export async function installController({ runScript }: Guest): Promise<void> {
  await runScript(`
    ln -s /opt/node/bin/node /usr/local/bin/
    mkdir -p /boot/firmware/overlays
    ${readManualBlock('useradd')}
    ${readManualBlock('dtc')}
    ${readManualBlock('controller.env.example')}
    echo '${readManualBlock('[General]')}' >/etc/bluetooth/main.conf
    sed -i -E 's/^CONTROLLER_ID=/&${CONTROLLER_ID}/; s/^#([A-Z])/\\1/' /etc/gatepost/controller.env
    # Some builds of Node.js read openssl.cnf from a directory of the host.
    echo OPENSSL_CONF=/dev/null >>/etc/gatepost/controller.env
    # Under emulation, type stripping takes most of each start.
    echo NODE_COMPILE_CACHE=/dev/shm/node >>/etc/gatepost/controller.env
    # In place of the reboot, which takes a minute.
    systemctl restart bluetooth btvirt
    systemctl start gatepost-controller
    sync`);
}
