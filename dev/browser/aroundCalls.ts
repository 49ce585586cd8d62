type Call = (...args: unknown[]) => Promise<unknown>;

/** The same service, with each call to one of its methods made by `around`. */
export const aroundCalls = <Service extends object>(
  service: Service,
  around: (call: () => Promise<unknown>) => Promise<unknown>,
): Service =>
  new Proxy(service, {
    get:
      (_, name): Call =>
      (...args) =>
        around(() => (Reflect.get(service, name) as Call).apply(service, args)),
  });
