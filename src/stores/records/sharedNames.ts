import type {CurrentName} from '../../domain/content/sharedNames';
import {memoize} from '../../domain/memo';

interface Known {
  value: unknown;
  /** `split`: cached rows disagree, and only a read can tell which are right. */
  source: 'read' | 'cache' | 'split';
  /** When a read first showed this name. A read that began before can't take it back. */
  changedAt?: number;
}

/** The latest names of the labels, milestones and the like that rows share. */
export function createSharedNames(mark: () => number) {
  const knownBy = memoize(() => new Map<string, Known>());

  const ofHeld: CurrentName = (id, member, value) => {
    const known = knownBy(member).get(id);
    if (!known) {
      knownBy(member).set(id, {value, source: 'cache'});
    } else if (known.source === 'read') {
      return known.value as typeof value;
    } else if (known.value !== value) {
      known.source = 'split';
    }
    return value;
  };

  /** Learns from a read, and calls `onRename` if held rows may be behind it. */
  const ofRead =
    (asOf: number, onRename: () => void): CurrentName =>
    (id, member, value) => {
      const known = knownBy(member).get(id);
      if (!known) {
        knownBy(member).set(id, {value, source: 'read', changedAt: asOf});
      } else if (asOf < (known.changedAt ?? 0)) {
        return known.value as typeof value;
      } else if (known.value !== value || known.source === 'split') {
        knownBy(member).set(id, {value, source: 'read', changedAt: mark()});
        onRename();
      } else {
        known.source = 'read';
      }
      return value;
    };

  return {ofHeld, ofRead};
}
