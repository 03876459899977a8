const MAX_STEP_COUNT = 1000;
const TYPING_PAUSE_MS = 1000;

function continuesTyping(previous, step) {
  return (
    step.typingKind !== undefined &&
    previous?.typingKind === step.typingKind &&
    step.timeMs - previous.timeMs < TYPING_PAUSE_MS &&
    previous.after[0].id === step.after[0].id &&
    previous.caretAfter.start === step.caretBefore.start &&
    previous.caretAfter.end === step.caretBefore.end
  );
}

const continuesComposition = (previous, step) =>
  step.compositionId !== undefined &&
  previous?.compositionId === step.compositionId &&
  previous.after[0].id === step.after[0].id;

/**
 * The undo and redo stacks. A step is `{before, after, caretBefore, caretAfter, deletionReason,
 * typingKind, compositionId, timeMs}`; `before` and `after` list the affected entries' values.
 */
export class History {
  #undoSteps = [];
  #redoSteps = [];

  get lastStep() {
    return this.#undoSteps.at(-1);
  }

  includesStep(step) {
    return this.#undoSteps.includes(step);
  }

  /** Records `step`. Uninterrupted typing, or one IME composition, extends the previous step. */
  addStep(step) {
    const {lastStep} = this;
    if (
      this.#redoSteps.length === 0 &&
      (continuesTyping(lastStep, step) || continuesComposition(lastStep, step))
    ) {
      const {after, caretAfter, compositionId, timeMs} = step;
      Object.assign(lastStep, {after, caretAfter, compositionId, timeMs});
    } else if (this.#undoSteps.push(step) > MAX_STEP_COUNT) {
      this.#undoSteps.shift();
    }
    this.#redoSteps.length = 0;
  }

  takeUndoStep() {
    return this.#moveStep(this.#undoSteps, this.#redoSteps);
  }

  takeRedoStep() {
    return this.#moveStep(this.#redoSteps, this.#undoSteps);
  }

  /** Drops the steps that would overwrite `entryIds`, and those that lie beyond them. */
  discardSteps(entryIds) {
    const ids = new Set(entryIds);
    const isAffected = ({id}) => ids.has(id);
    for (const steps of [this.#undoSteps, this.#redoSteps]) {
      const index = steps.findLastIndex(
        ({before, after}) => before.some(isAffected) || after.some(isAffected),
      );
      steps.splice(0, index + 1);
    }
  }

  #moveStep(source, destination) {
    const step = source.pop();
    if (step) {
      destination.push(step);
    }
    return step;
  }
}
