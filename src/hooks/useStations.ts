import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useSetAtom} from 'jotai';

import type {StationError} from '@/api/overpass/StationClient';
import {
  clearStationCacheAtom,
  readStationCache,
  saveStationCacheAtom,
} from '@/atoms/stationCache';
import type {City} from '@/models/city';
import {type StationCache, isCacheFresh} from '@/models/station';

import {useServices} from './useServices';

const QUERY_KEY = 'stations';

export interface StationsState {
  /** The newest list, which a failed refresh keeps. */
  cache: StationCache | undefined;
  /** Null while a request runs. */
  error: StationError | null;
  isFetching: boolean;
  refetchStations: () => void;
}

function needsRefresh(cache: StationCache | undefined): boolean {
  return !cache || !isCacheFresh(cache, Date.now());
}

/** Requests the stations of `city` on mount, unless its stored list is fresh. */
export function useStations(city: City): StationsState {
  const {appStore, stationClient} = useServices();
  const saveStationCache = useSetAtom(saveStationCacheAtom);

  const {data, error, isFetching, refetch} = useQuery<
    StationCache,
    StationError
  >({
    queryKey: [QUERY_KEY, city.id],
    async queryFn() {
      const stations = await stationClient.fetchStations({
        lat: city.lat,
        lon: city.lon,
      });
      const fetchedAt = new Date().toISOString();
      const cache = {cityId: city.id, fetchedAt, stations};
      saveStationCache(cache);
      return cache;
    },
    initialData: () => readStationCache(appStore, city.id),
    staleTime: ({state}) => (needsRefresh(state.data) ? 0 : Infinity),
    // By itself, React Query treats data as fresh while its timestamp is in the future.
    refetchOnMount: ({state}) => needsRefresh(state.data) && 'always',
  });

  return {
    cache: data,
    error: isFetching ? null : error,
    isFetching,
    // The second tap of a double tap joins the running request.
    refetchStations: () => refetch({cancelRefetch: false}),
  };
}

/** The function removes the stored lists and those that React Query holds, and returns whether it succeeded. */
export function useClearStations(): () => boolean {
  const queryClient = useQueryClient();
  const clearStationCache = useSetAtom(clearStationCacheAtom);
  return () => {
    queryClient.removeQueries({queryKey: [QUERY_KEY]});
    return clearStationCache();
  };
}
