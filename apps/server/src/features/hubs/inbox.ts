import type { MessageOrdering } from '../../ports/hub-link.ts';

/** Runs the handlers of one connection's messages under the rules of `MessageOrdering`. */
export class Inbox {
  private readonly unfinishedWork = new Set<Promise<void>>();
  private lastExclusiveWork = Promise.resolve();

  /** `work` must not reject. */
  enqueue(ordering: MessageOrdering, work: () => Promise<void>): Promise<void> {
    const isExclusive = ordering === 'exclusive';
    const predecessors = isExclusive ? Promise.all(this.unfinishedWork) : this.lastExclusiveWork;
    const promise: Promise<void> = predecessors
      .then(work)
      .then(() => void this.unfinishedWork.delete(promise));
    if (isExclusive) {
      // It finishes after all earlier work, so later work need only wait for this one.
      this.unfinishedWork.clear();
      this.lastExclusiveWork = promise;
    }
    this.unfinishedWork.add(promise);
    return promise;
  }
}
