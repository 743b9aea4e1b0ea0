import { type Query, QueryClient } from '@tanstack/react-query';
import type { Topic } from './change-set';
import type { Database } from './database';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly Topic[]; courseId?: string };
  }
}

/** Returns a client whose queries refresh when a commit changes one of their topics. */
export function createQueryClient(database: Database): QueryClient {
  // The default network mode pauses queries while offline, including local ones.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  database.subscribe((changes) => {
    const predicate = ({ meta }: Query): boolean =>
      meta !== undefined && changes.hasAnyTopic(meta.topics, meta.courseId);
    // Inactive results are removed, so that a screen never mounts with outdated amounts.
    queryClient.removeQueries({
      predicate: (query) => predicate(query) && query.getObserversCount() === 0,
    });
    void queryClient.invalidateQueries({ predicate });
  });
  return queryClient;
}
