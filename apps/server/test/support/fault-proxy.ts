import { connect, createServer, type Socket } from 'node:net';
import { listenOnPort, LOOPBACK_ADDRESS } from '../../dev/local-servers';

/** Of the URLs that tests proxy, only DATABASE_URL can omit its port. */
const POSTGRES_DEFAULT_PORT = 5432;

/** `fail` drops every connection. `hang` keeps connections open and forwards nothing. */
type ProxyMode = 'forward' | 'fail' | 'hang';

/** Starts a TCP proxy to `targetUrl`. Its `url` differs from that only in host and port. */
export async function startFaultProxy(targetUrl: string) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('data', (bytes) => mode === 'forward' && destination.write(bytes));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  function setMode(nextMode: ProxyMode) {
    mode = nextMode;
    if (mode !== 'hang') for (const socket of sockets) socket.destroy();
  }

  const server = createServer((clientSocket) => {
    if (mode === 'fail') return void clientSocket.destroy();
    const targetSocket = connect(Number(port || POSTGRES_DEFAULT_PORT), hostname);
    forwardData(clientSocket, targetSocket);
    forwardData(targetSocket, clientSocket);
  });
  const url = new URL(targetUrl);
  url.host = `${LOOPBACK_ADDRESS}:${await listenOnPort(server)}`;

  return {
    url: url.href,
    setMode,
    close() {
      setMode('fail');
      server.close();
    },
  };
}
