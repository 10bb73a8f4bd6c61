import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { pipeline } from "node:stream";
import { onTestFinished } from "vitest";

/** `down` resets every connection. `hanging` keeps them open, but forwards none of their queries from then on. */
type ProxyState = "up" | "down" | "hanging";

interface DatabaseProxy {
  url: string;
  setState(state: ProxyState): void;
}

/** Starts a TCP proxy on loopback for the database at `databaseUrl`. It stops when the calling Vitest test ends. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const url = new URL(databaseUrl);
  const { hostname, port } = url;
  const sockets = new Set<Socket>();
  let state: ProxyState = "up";

  function applyState(socket: Socket): void {
    if (state === "down") socket.resetAndDestroy();
    if (state === "hanging") socket.unpipe().resume();
  }

  const proxy = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => sockets.delete(socket));
    applyState(socket);
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void proxy.close());
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  return {
    url: url.href,
    setState(nextState) {
      state = nextState;
      sockets.forEach(applyState);
    },
  };
}
