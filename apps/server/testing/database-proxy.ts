import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import pg from 'pg';

export interface DatabaseProxy {
  url: string;
  /** The open connections stay open and carry no more bytes. New connections work. */
  silenceConnections: () => void;
  close: () => void;
}

function connectToPostgres(databaseUrl: string): Socket {
  const { host, port } = new pg.Client(databaseUrl);
  return host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
}

/** A TCP proxy on loopback, which stands for the network between a process and PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const sockets: Socket[] = [];
  const server = createServer((downstream) => {
    const upstream = connectToPostgres(databaseUrl);
    downstream.pipe(upstream).pipe(downstream);
    for (const socket of [downstream, upstream]) {
      sockets.push(socket.on('error', () => socket.destroy()));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String((server.address() as AddressInfo).port));
  return {
    url: url.href,
    silenceConnections: () => sockets.forEach((socket) => socket.unpipe()),
    close() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}
