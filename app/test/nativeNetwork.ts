import { DeviceEventEmitter, Platform } from 'react-native';

/** The native half of `XMLHttpRequest`. Wikipedia answers by itself, and a test answers the rest. */
export function createNativeNetwork(wikipedia: (url: string) => Promise<Response>) {
  const requests = [];

  function start(id: number, sent) {
    const emit = (event, ...values) => DeviceEventEmitter.emit(event, [id, ...values]);
    let whole = '';
    const request = {
      ...sent,
      id,
      begin: (status, headers = {}) => emit('didReceiveNetworkResponse', status, headers, sent.url),
      receive(piece) {
        whole += piece;
        if (sent.incrementalUpdates) emit('didReceiveNetworkIncrementalData', piece, -1, -1);
      },
      end(error = null, timedOut = false) {
        if (!sent.incrementalUpdates) emit('didReceiveNetworkData', whole);
        emit('didCompleteNetworkResponse', error, timedOut);
      },
    };
    requests.push(request);

    if (!sent.url.includes('.wikipedia.org/')) return;
    void wikipedia(sent.url).then(async (response) => {
      request.begin(response.status);
      request.receive(await response.text());
      request.end();
    });
  }

  const sendRequest = Platform.select({
    ios(query, onCreated) {
      const id = requests.length + 1;
      onCreated(id);
      start(id, query);
    },
    android(method, url, id, pairs, data, _type, incrementalUpdates, _timeout, withCredentials) {
      const headers = Object.fromEntries(pairs);
      start(id, { method, url, headers, data, incrementalUpdates, withCredentials });
    },
  });

  return { requests, module: { sendRequest, abortRequest: jest.fn() } };
}
