import { mapValues } from 'es-toolkit/object';

export interface QueryResult<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
}

/** Returns one query whose data is defined once the data of every query in `queries` is. */
export function combineQueries<Data extends object>(queries: {
  [Key in keyof Data]: QueryResult<Data[Key]>;
}): QueryResult<Data> {
  const results = Object.values<QueryResult<unknown>>(queries);
  const isLoaded = results.every(({ data }) => data !== undefined);
  return {
    data: isLoaded ? (mapValues(queries, ({ data }) => data) as Data) : undefined,
    isError: results.some(({ isError }) => isError),
    refetch: () => results.map(({ refetch }) => refetch()),
  };
}
