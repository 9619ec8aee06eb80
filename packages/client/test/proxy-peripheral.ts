import type { SimulatedController } from '@gatepost/dev-stand-ins/controller/simulated-controller';
import type { PeripheralConnection } from '@gatepost/dev-stand-ins/environment/radio/simulated-peripheral';
import type { SimulatedRadio } from '@gatepost/dev-stand-ins/environment/radio/simulated-radio';
import { BLUETOOTH_RESPONSE, splitMessage } from '@gatepost/protocol';

export const PROXY_ADDRESS = 'proxy';

const FORGED_RESPONSE = BLUETOOTH_RESPONSE.encode({
  type: 'opened',
  occurredAtMs: 0,
});

export interface ProxyPeripheral {
  /** Delivers the withheld requests to the controller, and returns their count. */
  forwardRequests: () => Promise<number>;
}

/**
 * Impersonates `controller`: copies its advertisement, relays its challenges,
 * withholds each request and answers with a forged `opened`.
 */
export async function startProxyPeripheral(
  radio: SimulatedRadio,
  controller: SimulatedController
): Promise<ProxyPeripheral> {
  const peripheral = radio.createPeripheral(PROXY_ADDRESS);
  const links = new Map<
    string,
    PeripheralConnection & { fragments: Uint8Array[] }
  >();

  await peripheral.startService({
    handleConnect(id) {
      links.set(id, {
        ...controller.bluetooth.acceptConnection(() => {}),
        fragments: [],
      });
    },
    handleDisconnect() {},
    handleRead(id, characteristic, mtu) {
      const link = links.get(id);
      return link && characteristic === 'challenge'
        ? link.handlers.handleRead(link.connectionId, characteristic, mtu)
        : (splitMessage(FORGED_RESPONSE, mtu)[0] ?? new Uint8Array());
    },
    handleWrite(id, fragment) {
      links.get(id)?.fragments.push(fragment);
      return Promise.resolve();
    },
  });
  await peripheral.setAdvertisement(
    controller.bluetooth.getAdvertisement() ?? new Uint8Array()
  );

  return {
    async forwardRequests() {
      const usedLinks = [...links.values()].filter(
        ({ fragments }) => fragments.length > 0
      );
      for (const { handlers, connectionId, fragments } of usedLinks) {
        for (const fragment of fragments) {
          await handlers.handleWrite(connectionId, fragment);
        }
      }
      return usedLinks.length;
    },
  };
}
