import {once} from 'node:events';
import net from 'node:net';

/** Forwards a loopback port to `target`, which holds the options of net.connect. */
export async function startTcpProxy(target) {
  const sockets = new Set();
  let isEnabled = true;
  let isPaused = false;

  function forwardData(source, destination) {
    sockets.add(source);
    if (isPaused) {
      source.cork();
    }
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
    source.pipe(destination);
  }

  const server = net.createServer({noDelay: true}, client => {
    if (!isEnabled) {
      client.resetAndDestroy();
      return;
    }
    const upstream = net.connect({...target, noDelay: true});
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** Closes every connection and resets new ones. The port stays bound, so it cannot be reused. */
  function refuseConnections() {
    isEnabled = false;
    sockets.forEach(socket => socket.destroy());
  }

  function acceptConnections() {
    isEnabled = true;
  }

  /** Keeps connections open, and buffers their data until `resumeData`. */
  function pauseData() {
    isPaused = true;
    sockets.forEach(socket => socket.cork());
  }

  function resumeData() {
    isPaused = false;
    sockets.forEach(socket => socket.uncork());
  }

  function hasBufferedData() {
    return [...sockets].some(socket => socket.writableLength > 0);
  }

  async function stop() {
    refuseConnections();
    await once(server.close(), 'close');
  }

  return {
    port: server.address().port,
    refuseConnections,
    acceptConnections,
    pauseData,
    resumeData,
    hasBufferedData,
    stop,
  };
}
