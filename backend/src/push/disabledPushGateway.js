/**
 * The PushGateway of a deployment without a push vendor, where the inbox and email deliver every
 * notice. A gateway has `register(token)`, `unregister(token)` and `send(userId, payload)`.
 */
export const disabledPushGateway = {
  async register() {},
  async unregister() {},
  async send() {},
};
