import type { Job } from '@furrowline/contracts';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type {
  JobFilter,
  JobTotals,
} from '../../../services/database/AccountDatabase';
import { useServices } from '../../../shared/context/services';

const PAGE_SIZE = 60;

function joinPages({ pages }: { pages: Job[][] }): Job[] {
  return pages.flat();
}

/** Reads the jobs that match `filter`, newest first, a page at a time. */
export function useJobList(filter: JobFilter): UseInfiniteQueryResult<Job[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['jobs', 'pages', filter],
    queryFn: ({ pageParam }) =>
      database.jobs.list(filter, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
    select: joinPages,
    placeholderData: keepPreviousData,
  });
}

export function useJobTotals(filter: JobFilter): JobTotals | undefined {
  const { database } = useServices();
  return useQuery({
    queryKey: ['jobs', 'filteredTotals', filter],
    queryFn: () => database.jobs.getTotals(filter),
    placeholderData: keepPreviousData,
  }).data;
}
