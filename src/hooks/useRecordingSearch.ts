/** Searches once for a species' recordings, and keeps the result while the app runs. */
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useConfig } from '../context/DependencyContext';
import {
  searchRecordings,
  type RecordingSearchResult,
} from '../services/xenoCantoService';

export function useRecordingSearch(
  soundQuery: string,
): UseQueryResult<RecordingSearchResult> {
  const config = useConfig();
  return useQuery({
    queryKey: ['recordings', soundQuery],
    queryFn: () => searchRecordings(config, soundQuery),
    gcTime: Infinity,
  });
}
