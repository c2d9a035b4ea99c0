import { placeListSchema } from '@logbook/core/api/resources';
import type { Place } from '@logbook/core/model/fields';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { api } from '@/services/api';

const TYPING_PAUSE_MS = 200;
const LEAST_LETTERS = 2;

interface PlaceSearch {
  places: Place[];
  problem?: 'unreachable' | 'noMatch';
}

/** The server's places for what has been typed, asked once the typing pauses. */
export function usePlaceSearch(typed: string): PlaceSearch {
  const wanted = typed.trim().length >= LEAST_LETTERS ? typed.trim() : '';
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(wanted), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [wanted]);

  const search = useQuery({
    queryKey: ['places', q],
    queryFn: () => (q === '' ? null : api.get('/places', placeListSchema, { q })),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    retry: false,
  });
  if (wanted === '') return { places: [] };
  if (search.isError) return { places: [], problem: 'unreachable' };
  return { places: search.data ?? [], problem: search.data?.length === 0 ? 'noMatch' : undefined };
}
