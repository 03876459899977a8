import {action, computed, makeObservable, observableRef} from 'mobx';
import {getRangeTitle} from '../../../common/snapshot';
import {getDay} from '../../../common/time';
import {buildSnapshot, buildText} from '../../export/content';
import {ExportTask} from '../../export/ExportTask';
import {loadSource} from '../../export/source';
import {EXPORT_RUNNERS} from './export_runners';

const PREVIEW_ENTRY_COUNT = 12;

const TIMESTAMP_SETTING_NAMES = {
  text: 'includeTsText',
  image: 'includeTsImage',
  pdf: 'includeTsPdf',
  link: 'includeTsLink',
};

/** The state of one open Export sheet. */
export class ExportSession {
  /** Everything that can be exported; null until it is loaded. */
  source = null;
  hasLoadFailed = false;
  /** `all`, `selection` or `days`. */
  range = 'all';
  chosenDays = new Set();
  timeStyle = 'clock';
  /** Off at first, because a note's title is its first line, which the reader may not be meant to see. */
  includesNoteTitles = false;
  /** `{label, fraction}` while an output is prepared. */
  progress = null;
  /** URL of the link that was published with the current options. */
  linkUrl = null;

  #root;
  #task = null;
  #isRunning = false;
  #sourcePromise = null;

  constructor(root, request) {
    this.#root = root;
    this.request = request;
    this.range = request.selectedEntryIds?.length > 0 ? 'selection' : 'all';
    makeObservable(this, {
      source: observableRef,
      hasLoadFailed: observableRef,
      range: observableRef,
      chosenDays: observableRef,
      timeStyle: observableRef,
      includesNoteTitles: observableRef,
      progress: observableRef,
      linkUrl: observableRef,
      entryDays: computed,
      days: computed,
      selectedEntries: computed,
      entries: computed,
      setState: action,
    });
  }

  get format() {
    return this.#root.exporter.format;
  }

  get includesTimestamps() {
    return this.#root.settings[TIMESTAMP_SETTING_NAMES[this.format]];
  }

  get allEntries() {
    return this.source?.entries ?? [];
  }

  get entryDays() {
    return this.allEntries.map(getDay);
  }

  /** The days that have entries, in ascending order. */
  get days() {
    return [...new Set(this.entryDays)].sort();
  }

  get selectedEntries() {
    const selectedIds = new Set(this.request.selectedEntryIds);
    return this.allEntries.filter(entry => selectedIds.has(entry.id));
  }

  /** The entries in the chosen range. */
  get entries() {
    if (this.range === 'days') {
      const {chosenDays, entryDays} = this;
      return this.allEntries.filter((_, index) =>
        chosenDays.has(entryDays[index]),
      );
    }
    return this.range === 'selection' ? this.selectedEntries : this.allEntries;
  }

  get title() {
    return this.request.title ?? getRangeTitle(this.entries);
  }

  get isEmpty() {
    return this.source !== null && this.entries.length === 0;
  }

  setState(state) {
    Object.assign(this, state);
  }

  /** Applies `options` and discards the output of the previous ones. */
  updateOptions(options) {
    this.cancelExport();
    this.setState({...options, linkUrl: null});
  }

  setFormat(format) {
    this.updateOptions({});
    this.#root.exporter.setFormat(format);
  }

  setIncludesTimestamps(isIncluded) {
    const settingName = TIMESTAMP_SETTING_NAMES[this.format];
    this.updateOptions({});
    this.#root.settings.updateValues({[settingName]: isIncluded});
  }

  /** Adds `days` to the chosen days, or removes them if all are chosen already. */
  toggleDays(days) {
    const chosenDays = new Set(this.chosenDays);
    const method = days.every(day => chosenDays.has(day)) ? 'delete' : 'add';
    days.forEach(day => chosenDays[method](day));
    this.updateOptions({chosenDays});
  }

  loadSource() {
    this.setState({hasLoadFailed: false});
    this.#sourcePromise = this.#readSource();
    return this.#sourcePromise.catch(() =>
      this.setState({hasLoadFailed: true}),
    );
  }

  buildText({isPreview} = {}) {
    return this.#buildContent(buildText, {isPreview});
  }

  buildSnapshot({theme, isPreview}) {
    return this.#buildContent(buildSnapshot, {theme, isPreview});
  }

  /**
   * Produces and shares the output. `options` is `{theme, renderer, prefersDownload}`; see
   * `generateImageFiles` for `renderer`.
   */
  runExport(options) {
    return this.#runTask(EXPORT_RUNNERS[this.format], options);
  }

  /** Copies the published link if there is one, and otherwise the text export. */
  copyOutput() {
    return this.#runTask(EXPORT_RUNNERS.clipboard);
  }

  cancelExport() {
    this.#task?.cancel();
    this.#finishRun();
  }

  #finishRun() {
    this.#isRunning = false;
    this.setState({progress: null});
  }

  async #readSource() {
    const {repository} = this.#root;
    this.setState({source: await loadSource(repository, this.request)});
  }

  #buildContent(build, {theme, isPreview}) {
    return build(
      {...this.source, entries: this.entries},
      {
        theme,
        includesNoteTitles: this.includesNoteTitles,
        timeStyle: this.includesTimestamps ? this.timeStyle : null,
        uses24HourClock: this.#root.clock.uses24HourClock,
      },
      isPreview ? PREVIEW_ENTRY_COUNT : undefined,
    );
  }

  async #runTask(run, options) {
    // A second tap can arrive before the share sheet appears.
    if (this.#isRunning) {
      return;
    }
    this.cancelExport();
    this.#isRunning = true;
    const root = this.#root;
    const task = new ExportTask(progress => this.setState({progress}));
    this.#task = task;
    try {
      // With the source loaded, `run` starts within the user gesture, as browsers require.
      if (!this.source) {
        if (this.hasLoadFailed) {
          this.loadSource();
        }
        await task.reportProgress('Reading entries', 0);
        await this.#sourcePromise;
        task.throwIfCancelled();
      }
      const isFinished =
        !this.isEmpty && (await run({...options, root, session: this, task}));
      if (isFinished && !task.isCancelled) {
        root.exporter.closeSheet();
      }
    } catch (error) {
      if (!task.isCancelled) {
        root.toasts.showToast(error.userMessage ?? 'Export failed, try again');
      }
    } finally {
      if (!task.isCancelled) {
        this.#finishRun();
      }
    }
  }
}
