import {ServerError} from '../../../domain/serverApi';
import {RequestDeniedError} from '../../../services/RemoteStore';
import type {RowPage, RowQuery} from '../../../services/RemoteStore';
import type {Unsubscribe} from '../../../services/Unsubscribe';
import {createFakeRemoteStore} from '../../fakes/fakeRemoteStore';
import type {FakeRemoteStore} from '../../fakes/fakeRemoteStore';
import type {ServerDocument, SimulatedServer} from './SimulatedServer';

/** Small, so that a test with a few rows spans several pages. */
const SIMULATED_PAGE_SIZE = 5;

export const waitFor = (delayMs: number): Promise<void> =>
  delayMs > 0
    ? new Promise(resolve => setTimeout(resolve, delayMs))
    : Promise.resolve();

const toFields = ({row}: ServerDocument) => ({...row});

/** One device's network path to a `SimulatedServer`. */
export class SimulatedLink {
  /** The delay of each direction of a request. */
  getLatencyMs: () => number = () => 0;
  /** The next write is applied, but its reply never arrives. */
  isNextAcknowledgementLost = false;
  /** The time between stamping `syncedAt` and committing a write. */
  getCommitLatencyMs: () => number = () => this.getLatencyMs();
  requestCount = 0;
  reconnectCount = 0;
  /** The queries of all row pages that were requested first. */
  readonly rowQueries: RowQuery[] = [];
  private readonly server: SimulatedServer;
  private readonly userId: string;
  private readonly listeners = new Set<() => void>();
  private isReachable = true;

  constructor(server: SimulatedServer, userId: string) {
    this.server = server;
    this.userId = userId;
  }

  getListenerCount(): number {
    return this.listeners.size;
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    [...this.listeners].forEach(listener => listener());
  }

  async sendRequest<Result>(
    handleRequest: () => Result | Promise<Result>,
  ): Promise<Result> {
    this.requestCount += 1;
    await this.transmit();
    const result = await handleRequest();
    await this.transmit();
    return result;
  }

  createRemoteStore(): FakeRemoteStore {
    const {server, userId} = this;
    return {
      ...createFakeRemoteStore(),
      writeRows: rows =>
        this.sendRequest(async () => {
          const syncedAt = Date.now();
          await waitFor(this.getCommitLatencyMs());
          server.writeRows(userId, rows, syncedAt);
          if (this.isNextAcknowledgementLost) {
            this.isNextAcknowledgementLost = false;
            throw new ServerError('timeout', 'The acknowledgement was lost');
          }
        }),
      fetchProjects: () =>
        this.sendRequest(() =>
          server.listProjects(userId).map(row => ({...row})),
        ),
      fetchVersion: tableRow =>
        this.sendRequest(() => {
          const document = server.getVersion(userId, tableRow);
          return document ? toFields(document) : null;
        }),
      fetchRows: query => {
        this.rowQueries.push(query);
        return this.fetchPage(query, new Set());
      },
      fetchRollTakes: (projectId, rollId) =>
        this.sendRequest(() =>
          server
            .queryRows(userId, {projectId, table: 'takes', minSyncedAt: 0})
            .filter(
              ({table, row}) => table === 'takes' && row.rollId === rollId,
            )
            .map(toFields),
        ),
      countRows: query =>
        this.sendRequest(() => server.queryRows(userId, query).length),
      subscribeToRows: (query, onDocuments, onError) =>
        this.listen(
          () => server.queryRows(userId, query),
          documents => onDocuments(documents.map(toFields)),
          onError,
        ),
      subscribeToProject: (projectId, onDocument, onError) =>
        this.listen(
          () => {
            const row = server
              .listProjects(userId)
              .find(({id}) => id === projectId);
            if (!row) {
              throw new RequestDeniedError(`Cannot read ${projectId}`);
            }
            return [row];
          },
          rows => rows.forEach(row => onDocument({...row})),
          onError,
        ),
      reconnect: async () => {
        this.reconnectCount += 1;
      },
    };
  }

  private async transmit(): Promise<void> {
    await waitFor(this.getLatencyMs());
    if (!this.isReachable) {
      throw new ServerError('unreachable', 'The link is down');
    }
  }

  private fetchPage(
    query: RowQuery,
    sentDocuments: ReadonlySet<ServerDocument>,
  ): Promise<RowPage> {
    return this.sendRequest(() => {
      const documents = this.server
        .queryRows(this.userId, query)
        .filter(document => !sentDocuments.has(document))
        .slice(0, SIMULATED_PAGE_SIZE);
      const minSyncedAt = documents[SIMULATED_PAGE_SIZE - 1]?.syncedAt;
      return {
        documents: documents.map(toFields),
        next:
          minSyncedAt === undefined
            ? null
            : {
                minSyncedAt,
                fetchPage: () =>
                  this.fetchPage(
                    {...query, minSyncedAt},
                    new Set([...sentDocuments, ...documents]),
                  ),
              },
      };
    });
  }

  /** Emits the results of `runQuery` that have not been emitted yet. */
  private listen<Item>(
    runQuery: () => Item[],
    onItems: (items: Item[]) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe {
    const sentItems = new Set<Item>();
    const unsubscribe = () => {
      this.listeners.delete(listener);
      this.server.changeListeners.delete(listener);
    };
    const emitChanges = () => {
      if (!this.isReachable || !this.listeners.has(listener)) {
        return;
      }
      try {
        const items = runQuery().filter(item => !sentItems.has(item));
        items.forEach(item => sentItems.add(item));
        if (items.length > 0) {
          onItems(items);
        }
      } catch (error) {
        unsubscribe();
        onError(error);
      }
    };
    const listener = () => Promise.resolve().then(emitChanges);
    this.listeners.add(listener);
    this.server.changeListeners.add(listener);
    listener();
    return unsubscribe;
  }
}
