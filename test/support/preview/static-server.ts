import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import serveHandler from "serve-handler";

export interface StaticServer {
  url: string;
  close(): Promise<void>;
}

/** Serves `directory` on a free loopback port. */
export async function serveDirectory(directory: string): Promise<StaticServer> {
  const server = createServer((request, response) =>
    serveHandler(request, response, { public: directory })
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;

  return {
    url: `http://127.0.0.1:${port}`,
    async close() {
      server.closeAllConnections();
      await once(server.close(), "close");
    }
  };
}
