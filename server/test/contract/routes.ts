const files = import.meta.glob('../../../core/src/contract/*.ts', { eager: true });

/** Every route that the contract declares. */
export const ROUTES = Object.values(files)
  .flatMap(exported => Object.entries(exported))
  .filter(([name]) => name.endsWith('Routes'))
  .flatMap(([, routes]) => Object.values(routes));

export const nameOf = ({ method, path }) => `${method} ${path}`;
