import {pick, sortBy} from 'es-toolkit';
import fc from 'fast-check';
import {SYNC_TABLES} from '../../../common/sync_schemas';
import {DAY_MS, HOUR_MS} from '../../../common/time';
import {purgeTombstones} from '../../../src/database/purge';
import {countImagesToTransfer} from '../../../src/database/sync_images';
import {getSyncedColumns} from '../../../src/database/sync_tables';
import {createId} from '../../../src/utils/ids';
import {buildImageBytes} from '../../support/sync_device';
import {
  ENTRY_ACTIONS,
  NOTE_ACTIONS,
  splitWords,
} from '../../support/sync_edits';
import {SyncSimulation} from '../../support/sync_simulation';

const SEED = Number(process.env.SYNC_SEED ?? 20270107);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 30);
const TIMEOUT_PER_RUN_MS = 10_000;
const CLOCK_OFFSETS_MS = [0, 50, -3000, HOUR_MS, -HOUR_MS, 40 * DAY_MS];

const SYSTEM_ACTIONS = {
  completeSync: ({simulation, device}) => simulation.completeSync(device),
  deliverMessage: ({simulation, device}) => simulation.stepNetwork(device),
  loseMessage: ({simulation, device}) =>
    simulation.stepNetwork(device, {isLost: true}),
  async loseResponse({simulation, device}) {
    await simulation.interruptSync(device);
    await simulation.stepNetwork(device);
    await simulation.stepNetwork(device);
    await simulation.interruptSync(device);
  },
  setConnectivity({device, pickItem}) {
    device.isOffline = pickItem([true, false, false]);
  },
  setClock({device, pickItem}) {
    device.clockOffsetMs = pickItem(CLOCK_OFFSETS_MS);
  },
  async restartApp({simulation, device}) {
    await simulation.interruptSync(device);
    await device.restart();
  },
  purgeDevice: ({device}) =>
    purgeTombstones(device.database, {
      cutoffTime: Date.now() - 30 * DAY_MS,
      isSignedIn: true,
      limit: 1000,
    }),
  purgeServer({simulation}) {
    simulation.serverTime += 31 * DAY_MS;
    simulation.server.purgeTombstones();
  },
};

const RESTORE_ACTIONS = {
  backUpServer({simulation}) {
    simulation.backup = simulation.account.createBackup();
  },
  restoreServer: ({simulation: {account, backup}}) =>
    backup && account.restoreBackup(backup),
};

const ACTION_WEIGHTS = {
  addEntry: 4,
  appendWord: 5,
  replaceWord: 3,
  mergeEntry: 4,
  attachImage: 3,
  purgeDevice: 3,
  completeSync: 10,
  deliverMessage: 12,
};

function buildScenarioArbitrary(actionNames) {
  const step = fc.record({
    actionName: fc.oneof(
      ...actionNames.map(name => ({
        arbitrary: fc.constant(name),
        weight: ACTION_WEIGHTS[name] ?? 1,
      })),
    ),
    deviceIndex: fc.nat(2),
    itemIndex: fc.nat(59),
    elapsedMs: fc.constantFrom(0, 1, 300, 10_000),
    isDisplayStale: fc.constantFrom(false, false, true),
  });
  return fc.record({
    clockOffsetsMs: fc.array(fc.constantFrom(...CLOCK_OFFSETS_MS), {
      minLength: 3,
      maxLength: 3,
    }),
    maxPageSize: fc.constantFrom(1000, 2, 5),
    steps: fc.array(step, {maxLength: 200, size: 'max'}),
  });
}

async function refreshDisplay(device, noteIds) {
  const notes = await Promise.all(noteIds.map(id => device.readEntries(id)));
  device.displayedEntries = notes.flat();
}

async function runStep(state, step) {
  const {simulation, noteIds} = state;
  const device = simulation.devices[step.deviceIndex];
  const pickItem = items => items[step.itemIndex % items.length];
  const context = {...state, device, pickItem};
  simulation.serverTime += step.elapsedMs;
  simulation.selectClock(device);

  const systemAction = {...SYSTEM_ACTIONS, ...RESTORE_ACTIONS}[step.actionName];
  if (systemAction) {
    await systemAction(context);
    return;
  }
  if (!step.isDisplayStale || !device.displayedEntries) {
    await refreshDisplay(device, noteIds);
  }
  const entry = pickItem(device.displayedEntries);
  await NOTE_ACTIONS[step.actionName]?.(context);
  await (entry && ENTRY_ACTIONS[step.actionName]?.(context, entry));
  await refreshDisplay(device, noteIds);
}

// Round 1 ends the syncs in progress, 2 pushes, 3 uploads requested bytes and 4 receives them.
async function settleDevices(simulation) {
  simulation.serverTime += 100 * DAY_MS;
  for (let round = 1; round <= 4; round++) {
    for (const device of simulation.devices) {
      device.isOffline = false;
      simulation.selectClock(device);
      await simulation.completeSync(device);
    }
  }
}

/** Returns the synced fields of the live records and conflict copies among `records`. */
function selectContent(table, records) {
  return sortBy(
    records
      .filter(record => record.deletedAt === null || record.conflictSourceId)
      .map(record => pick(record, ['id', ...getSyncedColumns(table)])),
    ['id'],
  );
}

async function verifyDevice(device, {simulation, noteIds, expected}) {
  expect(await device.readRows('outbox')).toEqual([]);
  for (const direction of ['upload', 'download']) {
    expect(await countImagesToTransfer(device.database, direction)).toBe(0);
  }
  for (const table of SYNC_TABLES) {
    expect(selectContent(table, await device.readRows(table))).toEqual(
      selectContent(table, [
        ...simulation.account.data.records[table].values(),
      ]),
    );
  }

  await refreshDisplay(device, noteIds);
  const copies = await device.readRows(
    'entries',
    'conflictSourceId IS NOT NULL',
  );
  const words = [...device.displayedEntries, ...copies].flatMap(({text}) =>
    splitWords(text),
  );
  expect([...expected.words].filter(word => !words.includes(word))).toEqual([]);

  const images = device.displayedEntries.flatMap(entry => entry.images);
  for (const imageId of expected.imageIds) {
    const image = images.find(({id}) => id === imageId);
    expect(
      await device.repository.imageFiles.readImage(image?.localPath),
    ).toEqual(buildImageBytes(imageId));
  }
}

/** Ids and sort key suffixes decide the order of entries, so a scenario must reproduce them. */
function resetRandomSources() {
  let idCount = 0;
  Math.random = () => 0.5;
  Object.defineProperty(globalThis, 'crypto', {
    configurable: true,
    value: {
      randomUUID: () =>
        `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    },
  });
}

async function runScenario({steps, ...options}) {
  resetRandomSources();
  const state = {
    simulation: await SyncSimulation.create(options),
    noteIds: [createId(), createId()],
    expected: {wordCount: 0, words: new Set(), imageIds: new Set()},
  };
  for (const step of steps) {
    await runStep(state, step);
  }
  await settleDevices(state.simulation);
  for (const device of state.simulation.devices) {
    await verifyDevice(device, state);
  }
}

const BASE_ACTIONS = {...NOTE_ACTIONS, ...ENTRY_ACTIONS, ...SYSTEM_ACTIONS};

test.each([
  ['offline periods, lost messages, clock skew and purges', BASE_ACTIONS],
  ['restores of the server', {...BASE_ACTIONS, ...RESTORE_ACTIONS}],
])(
  'three devices converge and lose no text or image through %s',
  (_title, actions) =>
    fc.assert(
      fc.asyncProperty(
        buildScenarioArbitrary(Object.keys(actions)),
        runScenario,
      ),
      {
        seed: SEED,
        numRuns: RUN_COUNT,
        unbiased: true,
        endOnFailure: true,
      },
    ),
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
