import {dice} from '../../dev/github/sample/dice';
import {expect, TABLET, test, WITHOUT_SAMPLE} from '../support/browser';
import {pointIn} from '../support/browser/items';
import {seedsFrom} from '../support/seeds';
import {addShed, SHED} from '../support/shed';

const STEPS = 16;

/** By the field that the board is grouped by. The last column holds what has no value. */
const COLUMNS = {
  Status: ['Todo', 'Doing', 'Done', 'No status'],
  Phase: ['Plan', 'Build', 'No Phase'],
};
const TOP_BAR = {x: 700, y: 30};
const RAIL = {x: 30, y: 500};

const columnsOf = (field, titlesIn) =>
  Object.fromEntries(COLUMNS[field].map(name => [name, titlesIn(name)]));

const columnOnGitHub = (shed, title, field) =>
  shed.value(title, field) ?? COLUMNS[field].at(-1);

const boardOnGitHub = ({shed, field}) =>
  columnsOf(field, name =>
    shed.titles().filter(title => columnOnGitHub(shed, title, field) === name),
  );

/** Notes what the person now expects: the card in that slot, and its other values as they were. */
function expectCardAt({board, values, field}, title, column, index) {
  for (const name of COLUMNS[field]) {
    board[name] = board[name].filter(other => other !== title);
  }
  board[column].splice(index, 0, title);
  values[title] = {
    ...(values[title] ?? {Status: 'No status', Phase: 'No Phase'}),
    [field]: column,
  };
}

/** Mostly from the column that changed last, as a person goes on working there. */
async function liftAny({board, items, page, pick, lastColumn}) {
  const all = Object.values(board).flat();
  const title = pick(pick([board[lastColumn] ?? [], all])) ?? pick(all);
  const hand = await items.lift(title, pick(['touch', 'mouse']));
  await expect(page.getByTestId('lifted-card')).toContainText(title);
  return {title, hand};
}

/** Columns stay short enough for every slot to be in view. */
const pickColumn = ({board, field, pick}) =>
  pick(COLUMNS[field].filter(name => board[name].length < 6));

/** By "column, lane", the titles in that cell. */
function cellsOnGitHub({shed, field}, laneField) {
  const isIn = (title, name, value) =>
    columnOnGitHub(shed, title, name) === value;
  return Object.fromEntries(
    COLUMNS[field].flatMap(column =>
      COLUMNS[laneField].map(lane => [
        `${column}, ${lane}`,
        shed
          .titles()
          .filter(
            title => isIn(title, field, column) && isIn(title, laneField, lane),
          ),
      ]),
    ),
  );
}

async function dragToAnyCell(run, laneField, cells) {
  const {page, items, field, values, pick, roll} = run;
  const {title, hand} = await liftAny(run);
  const [column, lane] = [pickColumn(run), pick(COLUMNS[laneField])];
  for (const [name, titles] of Object.entries(cells)) {
    cells[name] = titles.filter(other => other !== title);
  }
  const cell = cells[`${column}, ${lane}`];
  const index = roll(cell.length + 1);
  if (index > 0) {
    await hand.moveOver(items.row(cell[index - 1]), 0.9);
  } else {
    const header = page.getByRole('heading', {name: new RegExp(`^${column},`)});
    const laneTop = async () => (await pointIn(items.section(lane))).y;
    // Lanes shift while their rows are still being drawn.
    await expect(async () => {
      const y = await laneTop();
      await hand.moveTo({x: (await pointIn(header)).x, y});
      expect(await laneTop()).toBe(y);
    }).toPass();
  }
  await hand.drop();

  cell.splice(index, 0, title);
  expectCardAt(run, title, column, 0);
  values[title] = {[field]: column, [laneField]: lane};
  await expect
    .poll(() => items.order(Object.keys(values), items.cell(column, lane)))
    .toEqual(cell);
}

const ACTIONS = {
  async drag(run) {
    const {items, board, roll, values} = run;
    const {title, hand} = await liftAny(run);
    const column = (run.lastColumn = pickColumn(run));
    const others = board[column].filter(other => other !== title);
    const index = roll(others.length + 1);
    const expectShown = () =>
      expect
        .poll(() => items.order(Object.keys(values), items.column(column)))
        .toEqual(board[column]);

    await hand.moveOver(items.column(column), 0.88);
    expectCardAt(run, title, column, others.length);
    await expectShown();
    if (index < others.length) {
      await hand.moveOver(items.row(others[index]), 0.2);
      expectCardAt(run, title, column, index);
      await expectShown();
    }
    await hand.drop();
  },

  async dragOffTheBoard(run) {
    const {hand} = await liftAny(run);
    await hand.moveTo(run.pick([TOP_BAR, RAIL]));
    await hand.drop();
  },

  async hold(run) {
    await expectGitHubToAgree(run);
    const {title, hand} = await liftAny(run);
    const column = (run.lastColumn = pickColumn(run));
    const order = run.shed.titles();
    const above = run.board[column].filter(
      other => order.indexOf(other) < order.indexOf(title),
    );
    await hand.drop();
    await run.items.choose(column);
    expectCardAt(run, title, column, above.length);
    await expectGitHubToAgree(run);
  },

  async quickAdd(run) {
    const {app, page, board, values, roll} = run;
    const column = (run.lastColumn = pickColumn(run));
    const room = Math.min(
      6 - board[column].length,
      11 - Object.keys(values).length,
    );
    await app.button(`Quick add to ${column}`).tap();
    for (let left = Math.min(room, 1 + roll(3)); left > 0; left -= 1) {
      const title = `Nail ${Object.keys(values).length}.`;
      await page.getByLabel('Draft title').pressSequentially(`${title}\n`);
      expectCardAt(run, title, column, board[column].length);
    }
    await expectGitHubToAgree(run);
    await app.button('Close quick add').tap();
  },

  async dragInLanes(run) {
    const {app, page, items} = run;
    const laneField = run.field === 'Status' ? 'Phase' : 'Status';
    await expectGitHubToAgree(run);
    // Tall enough for every lane to be in view.
    await app.resize({...TABLET.viewport, height: 1500});
    await items.arrange('Swimlanes', laneField);
    const cells = cellsOnGitHub(run, laneField);
    for (let left = 3; left > 0; left -= 1) {
      await dragToAnyCell(run, laneField, cells);
    }
    await expect(page.getByLabel('Saving')).toHaveCount(0);
    await expect.poll(() => cellsOnGitHub(run, laneField)).toEqual(cells);

    await items.arrange('Swimlanes', 'None');
    await page.setViewportSize(TABLET.viewport);
    run.board = boardOnGitHub(run);
    await expectGitHubToAgree(run);
  },

  async regroup(run) {
    await expectGitHubToAgree(run);
    run.field = run.field === 'Status' ? 'Phase' : 'Status';
    run.board = boardOnGitHub(run);
    await run.items.arrange('Group by', run.field);
    await expectGitHubToAgree(run);
  },
};

async function expectGitHubToAgree(run) {
  const {page, items, shed, board, values} = run;
  await expect(page.getByLabel(/^(Saving|Adding)$/)).toHaveCount(0);
  await expect.poll(() => boardOnGitHub(run)).toEqual(board);
  for (const [title, expected] of Object.entries(values)) {
    expect(
      {
        Status: columnOnGitHub(shed, title, 'Status'),
        Phase: columnOnGitHub(shed, title, 'Phase'),
      },
      title,
    ).toEqual(expected);
  }
  for (const [name, titles] of Object.entries(board)) {
    await expect
      .poll(() => items.order(Object.keys(values), items.column(name)))
      .toEqual(titles);
  }
}

test.use({...TABLET, ...WITHOUT_SAMPLE});

for (const seed of seedsFrom(process.env.BOARD_SEEDS ?? '1-2')) {
  test(`after random holds, drags, quick adds and regroupings, GitHub has the board that was made (seed ${seed})`, async ({
    app,
    items,
    github,
    page,
  }) => {
    const shed = addShed(github);
    const run = {app, items, page, shed, field: 'Status', ...dice(seed)};
    run.board = boardOnGitHub(run);
    run.values = Object.fromEntries(
      shed
        .titles()
        .map(title => [title, {Status: shed.value(title), Phase: 'Plan'}]),
    );
    await app.signIn();
    await app.openProject(SHED);
    await expectGitHubToAgree(run);
    // On even seeds, a drag begins before the last one is confirmed.
    github.settings.latency = seed % 2 ? 0 : 700;

    for (let step = 0; step < STEPS; step += 1) {
      const name = run.pick(['drag', 'drag', 'drag', ...Object.keys(ACTIONS)]);
      await test.step(name, () => ACTIONS[name](run));
    }
    await ACTIONS.dragInLanes(run);
  });
}
