/** A line to this app's other browser tabs. `onMessage` hears what they post, never what this tab posts. */
export function openTabChannel(name, onMessage) {
  const channel = new BroadcastChannel(name);
  channel.onmessage = (event) => onMessage(event.data);
  return { post: (message) => channel.postMessage(message), close: () => channel.close() };
}
