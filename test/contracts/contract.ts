/** Jest's or Vitest's `it`. The suites assert with Node's own `assert`, so that both can run them. */
export type It = (name: string, test: () => Promise<void>) => unknown;
