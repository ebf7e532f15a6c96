import EventSource from 'react-native-sse';
import type { LiveConnections } from '../services';

export const liveConnections: LiveConnections = {
  openSocket(url, firstMessage, { onMessage, onClose }) {
    const socket = new WebSocket(url);
    socket.onopen = () => socket.send(firstMessage);
    socket.onmessage = event => onMessage(event.data);
    socket.onclose = event => onClose(event.code);
    return () => {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    };
  },

  openEventStream(url, headers, { onMessage, onClose }) {
    const source = new EventSource(url, {
      headers,
      timeoutBeforeConnection: 0,
    });
    function closeSource(): void {
      source.removeAllEventListeners();
      // EventSource schedules its reconnection after it dispatches an event, so
      // a `close` from inside a listener would not cancel that timer.
      setTimeout(() => source.close(), 0);
    }
    source.addEventListener('message', event => onMessage(event.data ?? ''));
    source.addEventListener('error', () => {
      closeSource();
      onClose();
    });
    return closeSource;
  },
};
