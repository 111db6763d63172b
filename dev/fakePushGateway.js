/** A PushGateway that records tokens and sends in memory. */
export function createFakePushGateway() {
  const tokens = new Set();
  const sends = [];
  return {
    tokens,
    sends,
    async register(token) {
      tokens.add(token);
    },
    async unregister(token) {
      tokens.delete(token);
    },
    async send(userId, payload) {
      sends.push({userId, payload});
    },
  };
}
