import {createCellReader} from './cells';

const isPlace = cell => cell.endsWith('/place');
const wholeOf = cell => cell.split('/', 2).join('/');
const isOpen = ({told}) => !told;
const wasOpenAt = ({at, endedAt = Infinity}, time) =>
  at <= time && time <= endedAt;

/**
 * Holds what the person asked for and was told against each change on GitHub.
 * It knows nothing of how the app writes. What the person is told is `saved`,
 * `refused` or `unsure`.
 */
export function createLedger(stage) {
  const reader = createCellReader(stage);
  const asks = [];
  const changes = [];
  const faults = [];
  const shown = [];
  let held = reader.read();
  let cutOffAt = 0;

  const asksFor = cell => asks.filter(ask => ask.cell === cell);
  const changesOf = (cell, since = 0) =>
    changes.slice(since).filter(change => change.cell === cell);
  const theirChanges = (cell, since) =>
    changesOf(cell, since).filter(({ask, isOrphan}) => !ask || isOrphan);

  /** Undefined if the subject is gone, or not made yet. */
  function valueOf(cell) {
    const [subject, ...aspect] = cell.split('/');
    const value = held.get(subject)?.get(aspect.join('/')) ?? null;
    return held.has(subject) || aspect[0] === 'exists' ? value : undefined;
  }

  function readChanges() {
    const before = held;
    held = reader.read();
    return [...before]
      .filter(([subject, old]) => held.get(subject) !== old)
      .flatMap(([subject, old]) => {
        const now = held.get(subject);
        return [...new Set(now ? [...old.keys(), ...now.keys()] : ['exists'])]
          .map(aspect => [
            aspect,
            old.get(aspect) ?? null,
            now?.get(aspect) ?? null,
          ])
          .filter(([, from, to]) => from !== to)
          .map(([aspect, from, to]) => ({
            cell: `${subject}/${aspect}`,
            from,
            to,
          }));
      });
  }

  /** An Undo covers only what still has the value that it takes back. */
  const covers = (ask, {cell, from, to, sentAt}) =>
    ask.cell === cell &&
    wasOpenAt(ask, sentAt) &&
    (ask.values?.includes(to) ?? true) &&
    (!ask.undoes ||
      ask.undoes.values.includes(from) ||
      ask.mayOverlook?.(from) ||
      theirChanges(cell, ask.since).length > 0);

  /** GitHub has no conditional write, so a change between reading a whole value and writing it is lost. */
  const lostRace = ({cell, sentAt, ask: covering}) =>
    asks.some(
      ask =>
        ask.writesWhole &&
        ask !== covering &&
        wasOpenAt(ask, sentAt) &&
        wholeOf(ask.cell) === wholeOf(cell) &&
        theirChanges(cell, ask.since).length > 0,
    );

  /** After an Undo, the app also takes back what workflows made of the edit. */
  const undoesWorkflow = ({cell, from, sentAt}) =>
    (from === 'Done' || (from && cell.endsWith('/closed'))) &&
    asks.some(
      ({undoes, at}) =>
        undoes && at <= sentAt && /\/(Status|closed)$/.test(undoes.cell),
    ) &&
    theirChanges(cell).some(
      ({isByTeammate, to}) => !isByTeammate && to === from,
    );

  /** Other checks follow the person's own words to GitHub. */
  const isTyping = ({cell, to}) => to && /\/word\d+x$/.test(cell);

  function noteAppsChanges(sentAt) {
    const made = readChanges().map(change => ({
      ...change,
      sentAt,
      ask: asks.find(ask => covers(ask, {...change, sentAt})),
      // The app knows no more of a request sent before a kill than of a teammate's.
      isOrphan: sentAt <= cutOffAt,
    }));
    // Moving or removing one item gives its neighbours other places too.
    const askedMoves = made.filter(
      ({cell, ask}) => ask && /\/(place|exists)$/.test(cell),
    );
    for (const change of made) {
      const {cell, from, to, ask} = change;
      const isShifted = isPlace(cell) && askedMoves.some(it => it !== change);
      if (
        !ask &&
        !isShifted &&
        ![isTyping, lostRace, undoesWorkflow].some(excuses => excuses(change))
      ) {
        faults.push(`${cell} went from ${from} to ${to} unasked`);
      }
      changes.push({...change, isShifted, hasLostRace: lostRace(change)});
    }
  }

  const noteTheirChanges = () => changes.push(...readChanges());

  function end(ask, told) {
    if (isOpen(ask)) {
      ask.told = ask.isLoose ? 'unsure' : told;
      ask.endedAt = Date.now();
    }
  }

  function begin(wishes) {
    noteTheirChanges();
    const own = wishes.map(wish => ({
      ...wish,
      at: Date.now(),
      since: changes.length,
    }));
    for (const ask of own.flatMap(({cell}) => asksFor(cell))) {
      ask.isLoose ||= ask.givesWay && isOpen(ask);
    }
    asks.push(...own);
    return {
      end: told => own.forEach(ask => end(ask, told)),
      undo() {
        noteTheirChanges();
        return begin(
          own.map(ask => (isPlace(ask.cell) ? placeUndoOf : undoOf)(ask)),
        );
      },
    };
  }

  /** Where the app may have known an older value than GitHub's, Undo may bring that one back. */
  function undoOf(ask) {
    const {cell, writesWhole} = ask;
    const all = asksFor(cell).filter(({told}) => told !== 'refused');
    const past = [...changesOf(cell).map(({from}) => from), valueOf(cell)];
    const isKnown =
      all.at(-1) === ask &&
      all.every(({told, isForgotten}) => told === 'saved' && !isForgotten) &&
      theirChanges(cell).length === 0;
    const values = isKnown ? (all.at(-2)?.values ?? [past[0]]) : past;
    return {cell, values, writesWhole, undoes: ask, isLoose: !isKnown};
  }

  /**
   * Only the list shows places. A teammate's move is hidden while that lags or
   * omits an archived item, and looks like lag if it goes to an earlier place.
   */
  function placeUndoOf(ask) {
    const {cell, since, told} = ask;
    const others = shown.filter(
      it => it.cell === cell && !ask.values.includes(it.value),
    );
    const values = others
      .filter(({at}) => wasOpenAt(ask, at))
      .map(({value}) => value);
    const wasArchived = id =>
      valueOf(reader.cell(id, 'archived')) ||
      changesOf(reader.cell(id, 'archived'), since).length > 0;
    const isHidden = place =>
      stage.github.settings.listLag > 0 ||
      others.some(({value}) => value === place) ||
      [cell.split('/')[0], place].some(wasArchived);
    const isOwnLaterMove = place =>
      asks
        .slice(asks.indexOf(ask) + 1)
        .some(
          later =>
            later.cell === cell &&
            !later.undoes &&
            later.told === 'saved' &&
            later.values.includes(place),
        ) && theirChanges(cell, since).length === 0;
    const wasShownThere = ({to, sentAt}) =>
      shown.findLast(it => it.cell === cell && it.at <= sentAt)?.value === to;
    // Undo has nothing to take back if a neighbour's move or removal put the
    // item there, or the app already had it there when the request left.
    const hasMoved = changesOf(cell, since).some(
      change =>
        change.ask === ask && !change.isShifted && !wasShownThere(change),
    );
    return {
      cell,
      values,
      undoes: ask,
      mayOverlook: place => isHidden(place) && !isOwnLaterMove(place),
      isLoose: told !== 'saved' || !hasMoved || values.length === 0,
    };
  }

  function checkLastAsk(cell) {
    const all = asksFor(cell);
    const saved = all.findLast(({told}) => told === 'saved');
    const value = valueOf(cell);
    if (!saved || all.some(isOpen) || value === undefined) {
      return [];
    }
    // A draft that is sent again after its removal goes by the same word.
    const existence = changesOf(`${cell.split('/')[0]}/exists`, saved.since);
    if (existence.some(({to, isByTeammate}) => !to && isByTeammate)) {
      return [];
    }
    const mayStand = (ask, index) =>
      index >= all.indexOf(saved) && ask.told !== 'refused';
    const isExplained =
      all
        .filter(mayStand)
        .some(({values}) => values?.includes(value) ?? true) ||
      theirChanges(cell, saved.since).some(({to}) => to === value) ||
      changesOf(cell, saved.since).some(it => it.isShifted && it.to === value);
    return isExplained
      ? []
      : `${cell} is ${value}, though ${saved.values[0]} was asked for last and reported as saved`;
  }

  const checkRefusal = ({cell, to, ask, isShifted, hasLostRace}) =>
    ask?.told === 'refused' &&
    !isShifted &&
    !hasLostRace &&
    asksFor(cell).every(
      ({told, values}) => told === 'refused' || values?.includes(to) === false,
    )
      ? `${cell} became ${to}, though that was reported as refused`
      : [];

  return {
    cell: reader.cell,
    noteTheirChanges,
    noteAppsChanges,
    noteShown: (cell, value) => shown.push({cell, value, at: Date.now()}),

    byTeammate(edit) {
      noteTheirChanges();
      edit();
      changes.push(
        ...readChanges().map(change => ({...change, isByTeammate: true})),
      );
    },

    /**
     * Takes pairs of a cell and its wanted value. `writesWhole`: GitHub takes that set or
     * text only whole. `givesWay`: another ask, made while this one is open, replaces it.
     */
    ask: (wishes, options) =>
      begin(
        wishes.map(([cell, value]) => ({cell, values: [value], ...options})),
      ),

    /** Whether the person is still waiting for that cell to get a value. */
    isAwaited: cell =>
      Boolean(asksFor(cell).findLast(isOpen)?.values?.some(Boolean)),

    /** After a kill or a sign-out, nobody is told how the open asks ended. */
    cutOff() {
      cutOffAt = Date.now();
      asks.forEach(ask => end(ask, 'unsure'));
    },

    /** Signing out erases the cache, so the next load knows only what the lagging list shows. */
    forgetUnlisted() {
      const listedUntil = Date.now() - stage.github.settings.listLag;
      asks.forEach(ask => (ask.isForgotten ||= ask.endedAt > listedUntil));
    },

    faults() {
      noteTheirChanges();
      return [
        ...faults,
        ...[...new Set(asks.map(({cell}) => cell))].flatMap(checkLastAsk),
        ...changes.flatMap(checkRefusal),
      ];
    },
  };
}
