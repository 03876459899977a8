import {observable, runInAction} from 'mobx';
import {readAllEntries} from '../../database/result_entries';

export const PAGE_SIZE = 40;

const EMPTY_PAGE = {items: [], hasMore: false};

/**
 * The loaded pages of one screen's results. A source has an optional `createReader(database)`
 * and an optional `readSummary(database)`; see `result_sources.js`.
 */
export class ResultList {
  #repository;
  #state = observable.box(
    {...EMPTY_PAGE, source: null, summary: null, hasFailed: false},
    {deep: false},
  );
  /** The newest `{source, reader, isReading, isStale}`. Responses to other requests are dropped. */
  #request = null;
  #isPageRequested = false;

  constructor(repository) {
    this.#repository = repository;
  }

  /**
   * Observable `{source, items, hasMore, summary, hasFailed}`. `source` is null until the first
   * response, and remains the previous source while a new one loads.
   */
  get state() {
    return this.#state.get();
  }

  /** Loads `source` and keeps it current. Returns the function that stops the updates. */
  watchSource(source) {
    this.loadSource(source);
    return this.#repository.subscribe(() => this.refreshItems());
  }

  /** Reads the first page of `source`, or all its loaded items again if it is on display. */
  loadSource(source) {
    const request = {source};
    const loadedCount =
      source === this.state.source ? this.state.items.length : 0;
    this.#request = request;
    return this.#runRead(request, async () => {
      await this.#repository.flush();
      request.isStale = false;
      const {database} = this.#repository;
      request.reader = source.createReader?.(database);
      const [page, summary] = await Promise.all([
        request.reader?.readPage(Math.max(PAGE_SIZE, loadedCount)),
        source.readSummary?.(database),
      ]);
      return {...EMPTY_PAGE, ...page, summary};
    });
  }

  /** Reads the loaded items again. Calls made during a read result in one further read. */
  async refreshItems() {
    if (this.#request.isReading) {
      this.#request.isStale = true;
    } else {
      await this.loadSource(this.#request.source);
    }
  }

  async loadNextPage() {
    if (this.#isPageRequested) {
      return;
    }
    this.#isPageRequested = true;
    const {source} = this.state;
    // A list reports its end only once, so a call during a refresh waits for that refresh.
    while (this.#request.isReading) {
      await this.#request.promise;
    }
    const request = this.#request;
    const {state} = this;
    if (!state.hasMore || state.source !== source) {
      this.#isPageRequested = false;
      return;
    }
    await this.#runRead(request, async () => {
      const page = await request.reader
        .readPage(PAGE_SIZE)
        .finally(() => (this.#isPageRequested = false));
      return {...state, ...page, items: [...state.items, ...page.items]};
    });
  }

  /** Reads every entry of `source`, oldest first. */
  async readAllEntries(source) {
    await this.#repository.flush();
    const createReader = source.createExportReader ?? source.createReader;
    return readAllEntries(createReader(this.#repository.database));
  }

  #runRead(request, readState) {
    request.isReading = true;
    request.promise = readState()
      .catch(() => ({...EMPTY_PAGE, summary: null, hasFailed: true}))
      .then(state => {
        request.isReading = false;
        if (request !== this.#request) {
          return;
        }
        runInAction(() =>
          this.#state.set({hasFailed: false, ...state, source: request.source}),
        );
        if (request.isStale) {
          return this.refreshItems();
        }
      });
    return request.promise;
  }
}
