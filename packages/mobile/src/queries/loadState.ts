import type { UseQueryResult } from "@tanstack/react-query";

/** What a screen needs to say about an answer, beside the answer itself. */
export type LoadState = {
  /** When the data on show was fetched; undefined while there is none. */
  savedAtMs: number | undefined;
  failed: boolean;
  isFetching: boolean;
  reload: () => void;
};

export function loadStateOf(query: UseQueryResult): LoadState {
  return {
    savedAtMs: query.data === undefined ? undefined : query.dataUpdatedAt,
    failed: query.isError,
    isFetching: query.isFetching,
    reload: () => void query.refetch(),
  };
}
