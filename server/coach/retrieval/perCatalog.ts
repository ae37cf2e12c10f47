import type { Catalog } from '../../../core/content/catalog';

/** Builds on first use. An edit makes a new catalog, and what was built goes with the old one. */
export function perCatalog<Built>(build: (catalog: Catalog) => Built): (catalog: Catalog) => Built {
  const cache = new WeakMap<Catalog, Built>();
  return catalog => {
    const built = cache.get(catalog) ?? build(catalog);
    cache.set(catalog, built);
    return built;
  };
}
