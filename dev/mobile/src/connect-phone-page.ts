import { bootPhone } from './boot-phone.ts';
import {
  CLOSE_CODE_KILLED,
  CLOSE_CODE_REPLACED,
  DEVICE_SOCKET_PATH,
  REPLACED_PAGE_PATH,
  type BootState,
  type HostFunctions,
} from './rpc/phone-contract.ts';
import { createSocketRpc } from './rpc/socket-rpc.ts';

/** Makes this page the app process of the phone that serves it. */
export function connectPhonePage(): void {
  const socket = new WebSocket(DEVICE_SOCKET_PATH);

  socket.addEventListener(
    'message',
    ({ data }: MessageEvent<string>) => {
      const pageFunctions = {};
      const host = createSocketRpc<HostFunctions>(socket, pageFunctions);
      Object.assign(
        pageFunctions,
        bootPhone(JSON.parse(data) as BootState, host)
      );
    },
    { once: true }
  );
  socket.addEventListener('close', ({ code }) => {
    if (code === CLOSE_CODE_KILLED) location.replace('/');
    if (code === CLOSE_CODE_REPLACED) location.replace(REPLACED_PAGE_PATH);
  });
}
