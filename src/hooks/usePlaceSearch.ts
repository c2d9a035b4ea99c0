import { placeListSchema } from '@logbook/core/api/resources';
import type { Place } from '@logbook/core/model/fields';
import { searchPlaces } from '@logbook/core/places/searchPlaces';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { api } from '@/services/api';

const TYPING_PAUSE_MS = 200;
const LEAST_LETTERS = 2;

/**
 * The places for what has been typed, or null while that is too little. The phone's own gazetteer
 * answers at once; the server's, which may be newer, takes over if it can be reached.
 */
export function usePlaceSearch(typed: string): Place[] | null {
  const wanted = typed.trim().length >= LEAST_LETTERS ? typed.trim() : '';
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(wanted), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [wanted]);

  const search = useQuery({
    queryKey: ['places', settled],
    queryFn: settled === '' ? skipToken : () => api.get('/places', placeListSchema, { q: settled }),
    staleTime: Infinity,
    retry: false,
  });
  if (wanted === '') return null;
  return (settled === wanted && search.data) || searchPlaces(wanted);
}
