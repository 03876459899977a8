export function isSameVersion(record, otherRecord) {
  return (
    record.versionId === otherRecord.versionId &&
    record.updatedAt === otherRecord.updatedAt &&
    record.rev === otherRecord.rev
  );
}

export const isPermanentlyDeleted = record =>
  record.deletedAt !== null && record.deletionReason === 'permanent';

const overridesTombstone = (record, otherRecord) =>
  isPermanentlyDeleted(record) &&
  otherRecord.deletedAt !== null &&
  !isSuccessor(otherRecord, record);

/**
 * A permanent deletion wins over a tombstone that does not descend from it. Otherwise the higher
 * `updatedAt` wins, then the higher `rev`, then `storedRecord`.
 */
export function resolveConflict(storedRecord, pushedRecord) {
  const difference =
    overridesTombstone(pushedRecord, storedRecord) -
      overridesTombstone(storedRecord, pushedRecord) ||
    pushedRecord.updatedAt - storedRecord.updatedAt ||
    pushedRecord.rev - storedRecord.rev;
  return difference > 0
    ? {winner: pushedRecord, loser: storedRecord}
    : {winner: storedRecord, loser: pushedRecord};
}

function isSuccessor(record, otherRecord) {
  const [instanceId, counter] = record.versionId.split(':');
  const [otherInstanceId, otherCounter] = otherRecord.versionId.split(':');
  return (
    record.baseVersionId === otherRecord.versionId ||
    (instanceId === otherInstanceId && Number(counter) > Number(otherCounter))
  );
}

/** Tells whether the entry `loser` has text that the author of `winner` may never have seen. */
export function requiresConflictCopy({winner, loser}) {
  return (
    loser.deletedAt === null &&
    !winner.text.includes(loser.text) &&
    !isSuccessor(winner, loser)
  );
}

/** Builds the tombstone that keeps the text of the entry `loser` in Recently deleted. */
export function buildConflictCopy(loser, {id, now}) {
  return {
    ...loser,
    id,
    conflictSourceId: loser.id,
    deletedAt: now,
    deletionReason: 'conflict',
    deletionBatchId: id,
    baseVersionId: null,
  };
}
