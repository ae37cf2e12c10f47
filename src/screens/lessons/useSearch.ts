import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Catalog } from '../../../core/content/catalog';
import type { Search } from '../../../core/content/search';
import { announce } from '../../hooks/announce';
import { useCourse } from '../../hooks/useStudyDay';

/** A keystroke paints first, and its matches follow. They are null while nothing is searched for. */
export function useSearch<Item>(build: (catalog: Catalog) => Promise<Search<Item>>) {
  const { t } = useTranslation();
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
  useEffect(() => {
    if (matches) announce(t('lessons.found', { count: matches.length }));
  }, [matches, t]);

  const indexing = !!query && !search;
  return { field: { value: typed, onChangeText: setTyped }, query, matches, indexing };
}
