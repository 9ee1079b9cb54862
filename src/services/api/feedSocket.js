import { io } from 'socket.io-client';

const REFUSED_TOKEN_RETRY_MS = 5000;

/**
 * Opens the socket on which the server announces feed changes, and returns a function that
 * closes it. socket.io reconnects after a network failure, but not after the server refuses or
 * ends the connection; that takes a fresh token and an explicit `connect()`.
 */
export const connectFeedSocket = (
  { baseUrl, tokenStorage, refreshTokens },
  { onFeedChange, onConnectionChange },
) => {
  let sentTokens = null;
  let retryTimer = null;
  let isClosed = false;

  const provideAuth = async (sendAuth) => {
    sentTokens = await tokenStorage.load();
    sendAuth({ token: sentTokens?.accessToken });
  };

  const socket = io(baseUrl, { transports: ['websocket'], auth: provideAuth });

  const reconnectIfRefused = async () => {
    if (socket.active || isClosed) return;

    // A failed refresh either ends the session or is repeated after the next refusal.
    await refreshTokens(sentTokens).catch(() => {});
    if (!isClosed) retryTimer = setTimeout(() => socket.connect(), REFUSED_TOKEN_RETRY_MS);
  };

  socket.on('feed_changed', onFeedChange);
  socket.on('connect', () => onConnectionChange(true));
  socket.on('connect_error', reconnectIfRefused);
  socket.on('disconnect', () => {
    onConnectionChange(false);
    reconnectIfRefused();
  });

  return () => {
    isClosed = true;
    clearTimeout(retryTimer);
    socket.disconnect();
  };
};
