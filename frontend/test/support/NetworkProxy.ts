import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { LOOPBACK_HOST } from '@chairday/dev/environments';

/** `reset` closes every connection; `drop` leaves them open and passes no data, as lost packets do. */
export type ProxyMode = 'open' | 'reset' | 'drop';

/** A TCP proxy on loopback, between the app and one emulator. */
export class NetworkProxy {
  private mode: ProxyMode = 'open';
  private readonly sockets = new Set<Socket>();
  private readonly server;

  private constructor(targetPort: number) {
    this.server = createServer((client) => {
      if (this.mode === 'reset') return void client.destroy();
      const target = connect(targetPort, LOOPBACK_HOST);
      this.forward(client, target);
      this.forward(target, client);
    });
  }

  static async start(targetPort: number): Promise<NetworkProxy> {
    const proxy = new NetworkProxy(targetPort);
    await once(proxy.server.listen(0, LOOPBACK_HOST), 'listening');
    return proxy;
  }

  get port(): number {
    return (this.server.address() as AddressInfo).port;
  }

  setMode(mode: ProxyMode): void {
    // A connection that has lost data cannot continue.
    const closesConnections = mode === 'reset' || (mode === 'open' && this.mode === 'drop');
    this.mode = mode;
    if (closesConnections) this.sockets.forEach((socket) => socket.destroy());
  }

  stop(): void {
    this.setMode('reset');
    this.server.close();
  }

  private forward(source: Socket, destination: Socket): void {
    this.sockets.add(source);
    source.setNoDelay(true);
    source.on('data', (chunk) => this.mode === 'open' && destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      this.sockets.delete(source);
      if (this.mode !== 'drop') destination.end();
    });
  }
}
