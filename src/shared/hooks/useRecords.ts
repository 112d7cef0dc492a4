import type {
  BaseRecord,
  Field,
  Job,
  Machine,
  Path,
} from '@furrowline/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type {
  AccountDatabase,
  TableName,
  ValueTableName,
} from '../../services/database/AccountDatabase';
import { useServices } from '../context/services';

const RECENT_JOB_COUNT = 50;

/** The first parameter is the id of the record that the query is about, if there is one. */
type DatabaseQueryKey =
  | [table: TableName, queryName: string, ...parameters: unknown[]]
  | [table: ValueTableName, queryName: 'value', key: string];

type RecordOf<Table extends TableName> = NonNullable<
  Awaited<ReturnType<AccountDatabase[Table]['get']>>
>;

/** Reads from the device database, and again whenever the table or value that `queryKey` names changes. */
export function useDatabaseQuery<T>(
  queryKey: DatabaseQueryKey,
  readData: (database: AccountDatabase) => Promise<T>,
): UseQueryResult<T> {
  const { database } = useServices();
  return useQuery({ queryKey, queryFn: () => readData(database) });
}

/** Reads one record. The data is null when `id` is absent or the record is deleted. */
export function useRecord<Table extends TableName>(
  table: Table,
  id: string | null | undefined,
): UseQueryResult<RecordOf<Table> | null> {
  return useDatabaseQuery([table, 'record', id], async database => {
    const record: BaseRecord | null = id ? await database[table].get(id) : null;
    return record?.deletedAt === null ? (record as RecordOf<Table>) : null;
  });
}

export function useMachines(): UseQueryResult<Machine[]> {
  return useDatabaseQuery(['machines', 'list'], ({ machines }) =>
    machines.list(),
  );
}

export function useFields(): UseQueryResult<Field[]> {
  return useDatabaseQuery(['fields', 'list'], ({ fields }) => fields.list());
}

/** Reads the latest jobs, newest first. */
export function useRecentJobs(): UseQueryResult<Job[]> {
  return useDatabaseQuery(['jobs', 'recent'], ({ jobs }) =>
    jobs.list({}, { offset: 0, limit: RECENT_JOB_COUNT }),
  );
}

/** Reads when the latest job started, by field id. */
export function useLatestJobTimesMs(): UseQueryResult<Record<string, number>> {
  return useDatabaseQuery(['jobs', 'latestByField'], ({ jobs }) =>
    jobs.getLatestStartByField(),
  );
}

/** Reads the number of paths, by field id. */
export function usePathCounts(): UseQueryResult<Record<string, number>> {
  return useDatabaseQuery(['paths', 'countByField'], ({ paths }) =>
    paths.countByField(),
  );
}

export function useFieldPaths(
  fieldId: string | null | undefined,
): UseQueryResult<Path[]> {
  return useDatabaseQuery(['paths', 'field', fieldId], async ({ paths }) =>
    fieldId ? paths.listByField(fieldId) : [],
  );
}
