import getPort from "get-port";
import { randomInt } from "node:crypto";

/**
 * A server may take many seconds to listen on its port. Below the range that the system hands to
 * outgoing connections, nothing takes the port meanwhile.
 */
export function freePort(): Promise<number> {
  return getPort({ port: randomInt(12_000, 32_000) });
}
