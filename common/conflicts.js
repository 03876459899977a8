export function isSameVersion(record, otherRecord) {
  return (
    record.versionId === otherRecord.versionId &&
    record.updatedAt === otherRecord.updatedAt &&
    record.rev === otherRecord.rev
  );
}

/** The higher `updatedAt` wins, then the higher `rev`, then `storedRecord`. */
export function resolveConflict(storedRecord, pushedRecord) {
  const difference =
    pushedRecord.updatedAt - storedRecord.updatedAt ||
    pushedRecord.rev - storedRecord.rev;
  return difference > 0
    ? {winner: pushedRecord, loser: storedRecord}
    : {winner: storedRecord, loser: pushedRecord};
}

function isSuccessor(winner, loser) {
  const [winnerInstanceId, winnerCounter] = winner.versionId.split(':');
  const [loserInstanceId, loserCounter] = loser.versionId.split(':');
  return (
    winner.baseVersionId === loser.versionId ||
    (winnerInstanceId === loserInstanceId &&
      Number(winnerCounter) > Number(loserCounter))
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
