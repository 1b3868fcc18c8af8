type AsyncMethod = (...args: unknown[]) => Promise<unknown>;

/** Routes each call to a method of `service`, all of which must be async, through `intercept`. */
export function interceptCalls<Service extends object>(
  service: Service,
  intercept: (
    call: () => Promise<unknown>,
    methodName: string,
    args: unknown[],
  ) => Promise<unknown>,
): Service {
  const methods = Object.entries(service as Record<string, AsyncMethod>).map(([name, method]) => [
    name,
    (...args: unknown[]) => intercept(() => method(...args), name, args),
  ]);
  return Object.fromEntries(methods) as Service;
}
