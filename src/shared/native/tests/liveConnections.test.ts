import { liveConnections } from '../liveConnections';

const handlers = { onMessage: jest.fn(), onClose: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

describe('openSocket', () => {
  function openSocket() {
    const socket: Record<string, jest.Mock | null> = {
      send: jest.fn(),
      close: jest.fn(),
    };
    Object.assign(globalThis, { WebSocket: jest.fn(() => socket) });
    const close = liveConnections.openSocket(
      'wss://example.com',
      'token',
      handlers,
    );
    return { socket, close };
  }

  test('sends the first message once open', () => {
    const { socket } = openSocket();

    socket.onopen?.();

    expect(socket.send).toHaveBeenCalledWith('token');
  });

  test("reports the server's close code", () => {
    const { socket } = openSocket();

    socket.onclose?.({ code: 4401 });

    expect(handlers.onClose).toHaveBeenCalledWith(4401);
  });

  test('does not report a close by the app', () => {
    const { socket, close } = openSocket();

    close();
    socket.onclose?.({ code: 1000 });

    expect(handlers.onClose).not.toHaveBeenCalled();
  });
});

describe('openEventStream', () => {
  const LOADING = 3;
  const DONE = 4;

  /** Runs react-native-sse itself over a fake XMLHttpRequest. */
  function openEventStream() {
    const request = {
      open: jest.fn(),
      setRequestHeader: jest.fn(),
      send: jest.fn(),
      abort: jest.fn(),
      onreadystatechange: jest.fn(),
      onerror: jest.fn(),
    };
    Object.assign(globalThis, {
      XMLHttpRequest: Object.assign(
        jest.fn(() => request),
        { LOADING, DONE },
      ),
    });
    const close = liveConnections.openEventStream(
      'https://example.com',
      {},
      handlers,
    );
    jest.runOnlyPendingTimers();
    function sendResponse(
      status: number,
      readyState: number,
      responseText = '',
    ) {
      Object.assign(request, { status, readyState, responseText });
      request.onreadystatechange();
    }
    return { request, sendResponse, close };
  }

  test('reports the data of an event', () => {
    const { sendResponse } = openEventStream();

    sendResponse(200, LOADING, 'data: {"state":"parsing"}\r\n\r\n');

    expect(handlers.onMessage).toHaveBeenCalledWith('{"state":"parsing"}');
  });

  test('reports a denied request once', () => {
    const { sendResponse } = openEventStream();

    sendResponse(401, LOADING);
    sendResponse(401, DONE);

    expect(handlers.onClose).toHaveBeenCalledTimes(1);
  });

  test('does not repeat a denied request', () => {
    const { request, sendResponse } = openEventStream();

    sendResponse(401, DONE);
    jest.runAllTimers();

    expect(request.send).toHaveBeenCalledTimes(1);
  });

  test('reports a lost connection', () => {
    const { request } = openEventStream();

    request.onerror();

    expect(handlers.onClose).toHaveBeenCalledTimes(1);
  });

  test('does not reopen when closed from the last event', () => {
    const { request, sendResponse, close } = openEventStream();
    handlers.onMessage.mockImplementationOnce(close);

    sendResponse(200, DONE, 'data: {"state":"ready"}\r\n\r\n');
    jest.runAllTimers();

    expect(request.send).toHaveBeenCalledTimes(1);
  });
});
