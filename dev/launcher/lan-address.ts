import { networkInterfaces } from 'node:os';

/** Returns the address at which a phone on the same network reaches this computer. */
export function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return process.env.LAN_ADDRESS ?? lanInterface?.address ?? '127.0.0.1';
}
