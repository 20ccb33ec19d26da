import {once} from 'node:events';
import {createServer, request as sendRequest} from 'node:http';
import {connect} from 'node:net';

export const FAULTS = [
  'dropRequest',
  'loseResponse',
  'serverError',
  'serverErrorAfterCommit',
  'expireToken',
  'captivePortal',
];

function sendServerError(response) {
  const error = {code: 'INTERNAL_ERROR', message: 'Injected fault', requestId: 'proxy'};
  response.writeHead(500, {'Content-Type': 'application/json'}).end(JSON.stringify({error}));
}

/**
 * Forwards one device's traffic to the API at `apiUrl`. Each entry of `faults` spoils the next
 * request whose path contains the entry's `path`. While `isOffline`, nothing passes. Without
 * `allowsSockets` the device gets no change signals, as on a network that blocks WebSockets.
 */
export async function startFaultProxy(apiUrl, {allowsSockets}) {
  const {hostname: host, port, pathname} = new URL(apiUrl);
  const tunnels = new Set();
  const proxy = {faults: [], isOffline: false};

  function takeFault(url) {
    const index = proxy.faults.findIndex(({path}) => url.includes(path));
    return index === -1 ? null : proxy.faults.splice(index, 1)[0].fault;
  }

  function forwardRequest(request, response, fault) {
    const headers = {...request.headers};
    if (fault === 'expireToken') {
      headers.authorization = 'Bearer expired';
    }
    const options = {host, port, headers, method: request.method, path: request.url};
    const upstreamRequest = sendRequest(options, upstreamResponse => {
      if (fault === 'loseResponse') {
        request.socket.destroy();
      } else if (fault === 'serverErrorAfterCommit') {
        sendServerError(response);
      } else {
        response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers);
        upstreamResponse.pipe(response);
      }
      upstreamResponse.resume();
    });
    upstreamRequest.on('error', () => request.socket.destroy());
    request.on('error', () => upstreamRequest.destroy()).pipe(upstreamRequest);
  }

  const server = createServer((request, response) => {
    const fault = proxy.isOffline ? 'dropRequest' : takeFault(request.url);
    if (fault === 'dropRequest') {
      request.socket.destroy();
    } else if (fault === 'serverError') {
      sendServerError(response);
    } else if (fault === 'captivePortal') {
      response.writeHead(200, {'Content-Type': 'text/html'}).end('<h1>Hall Wi-Fi</h1>');
    } else {
      forwardRequest(request, response, fault);
    }
  });

  server.on('upgrade', (request, socket) => {
    if (!allowsSockets || proxy.isOffline) {
      socket.destroy();
      return;
    }
    const upstreamSocket = connect({host, port});
    const closeTunnel = () => {
      tunnels.delete(closeTunnel);
      socket.destroy();
      upstreamSocket.destroy();
    };
    tunnels.add(closeTunnel);
    [socket, upstreamSocket].forEach(end => end.on('error', closeTunnel).on('close', closeTunnel));
    const headerLines = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}`);
    upstreamSocket.write([`GET ${request.url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'));
    socket.pipe(upstreamSocket).pipe(socket);
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(proxy, {
    apiUrl: `http://127.0.0.1:${server.address().port}${pathname}`,
    async stop() {
      tunnels.forEach(closeTunnel => closeTunnel());
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  });
}
