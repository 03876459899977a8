import fc from 'fast-check';
import {getDay, HOUR_MS} from '../../../common/time';
import {readTimeDetails} from '../../../src/database/time_details';
import {createMemoryDevice} from '../../fakes/memory_device';
import {BASE_TIME, buildEntries} from '../../support/records';

const entryArbitrary = fc.record({
  text: fc.constant('line'),
  createdAt: fc.nat(100).map(hours => BASE_TIME + hours * HOUR_MS),
  tzOffsetMin: fc.constantFrom(-720, 0, 330, 840),
  deletedAt: fc.constantFrom(null, null, BASE_TIME),
});

test('time details equal a scan of the note, across zones, clock changes and deletions', async () => {
  const {repository, database} = await createMemoryDevice().openRepository();
  await fc.assert(
    fc.asyncProperty(fc.array(entryArbitrary), async items => {
      const entries = buildEntries(items);
      await repository.saveChanges({entries});
      const liveEntries = entries.filter(entry => !entry.deletedAt);
      for (const [index, entry] of liveEntries.entries()) {
        const sameDayTimes = liveEntries
          .filter(other => getDay(other) === getDay(entry))
          .map(other => other.createdAt);
        expect(await readTimeDetails(database, entry.id)).toEqual({
          dayStartTime: Math.min(...sameDayTimes),
          nextTime: liveEntries[index + 1]?.createdAt ?? null,
        });
      }
    }),
    {seed: 1, numRuns: 60},
  );
});
