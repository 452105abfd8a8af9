export type EventSocket = Pick<WebSocket, "send" | "close" | "onopen" | "onmessage" | "onclose">;

export type SocketOptions = { apiUrl: string; createSocket(url: string): EventSocket };

export type EventListeners = { onMessage(): void; onClose(): void };

export function openEventSocket(
  { apiUrl, createSocket }: SocketOptions,
  token: string,
  { onMessage, onClose }: EventListeners,
): () => void {
  const socket = createSocket(`${apiUrl.replace(/^http/, "ws")}/sync/events`);
  // The token goes in the first message, because proxies log URLs.
  socket.onopen = () => socket.send(JSON.stringify({ token }));
  socket.onmessage = onMessage;
  socket.onclose = onClose;
  return () => {
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
