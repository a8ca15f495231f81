import { networkInterfaces } from 'node:os';
import { API_PORT } from './ports';

const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vboxnet|utun|tun|vEthernet)/;

/** To a phone, `localhost` is the phone itself. */
export function lanHost(): string {
  const addresses = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, entries = []]) => entries);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  );
}

export function apiUrlForPhones(): string {
  return process.env.PUBLIC_URL ?? `http://${lanHost()}:${API_PORT}`;
}
