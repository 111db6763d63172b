/**
 * Requires `config.access` on every route and runs it before the body is read. The rule's result
 * becomes `request.context`, which handlers pass to actions:
 *
 * - every route: `now`
 * - signed-in routes: also `user` ({id, email, name})
 * - routes on a business's records: also `business` ({id, name, timezone}), `today`, and either
 *   `membership` or `isParent: true`
 */
export function enforceAccessRules(app) {
  app.decorateRequest('context', null);

  app.addHook('onRoute', route => {
    if (typeof route.config?.access !== 'function') {
      throw new Error(`route ${route.method} ${route.url} declares no config.access rule`);
    }
  });

  app.addHook('onRequest', async request => {
    if (!request.is404) {
      const now = app.clock.getCurrentInstant();
      request.context = {now, ...(await request.routeOptions.config.access(request, now))};
    }
  });
}
