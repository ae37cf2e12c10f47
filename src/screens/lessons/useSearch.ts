import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import type { Catalog } from '../../../core/content/catalog';
import type { Search } from '../../../core/content/search';
import { useCourse } from '../../hooks/useStudyDay';

/** A keystroke paints first, and its matches follow. They are null while nothing is searched for. */
export function useSearch<Item>(build: (catalog: Catalog) => Promise<Search<Item>>) {
  const { catalog } = useCourse();
  const [search, setSearch] = useState<Search<Item>>();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());

  useEffect(() => {
    let wanted = true;
    void build(catalog).then(built => wanted && setSearch(() => built));
    return () => {
      wanted = false;
    };
  }, [build, catalog]);

  const matches = useMemo(() => (query && search ? search(query) : null), [query, search]);
  const indexing = !!query && !search;
  return { field: { value: typed, onChangeText: setTyped }, query, matches, indexing };
}
