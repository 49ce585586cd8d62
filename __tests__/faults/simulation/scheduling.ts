import {dateFieldsOf} from '../../../src/domain/roadmap/dateFields';
import {movableEndsOf, planShift} from '../../../src/domain/roadmap/shift';
import {askedItem, pendingStepsOf} from '../../../src/stores/edit';
import {saveAllDates, saveDates} from '../../../src/stores/roadmap/dateEdits';
import {askByToast, repeatedly, toldBy} from './asking';
import {fieldWish} from './editing';
import {inBulk} from './selecting';
import {meanwhile} from './teammates';

const SHIFTS = [-14, -1, 3, 14];

/** From where the roadmap draws the bar, which is where it was last dropped. */
function shiftOf({phone}, entry, days, gripOf = () => 'whole') {
  const item = askedItem(pendingStepsOf(phone.account), entry.item);
  const fields = dateFieldsOf(entry.project);
  const grip = gripOf(['whole', ...movableEndsOf(item, fields)]);
  return planShift({...entry, item}, fields, days, grip);
}

const dateWishes = (run, {entry: {item}, writes}) =>
  writes.map(write => fieldWish(run, {item, ...write}));

async function dragBar(run, entry) {
  const {account} = run.phone;
  const plan = shiftOf(run, entry, run.pick(SHIFTS), run.pick);
  const wishes = dateWishes(run, plan);
  const {asked, undo} = await askByToast(run, wishes, () =>
    saveDates(account, plan),
  );
  if (undo) {
    meanwhile(run, entry.item.id, 'theyReschedule');
    const undoing = asked.undo();
    undoing.end(toldBy((await undo()).failure, wishes.length));
  }
}

/** On the roadmap. */
export const scheduling = {
  dragBar: run => repeatedly(run, entry => dragBar(run, entry)),

  bulkShift(run) {
    const days = run.pick(SHIFTS);
    return inBulk(run, {
      rival: 'theyReschedule',
      wishesOf: entry => dateWishes(run, shiftOf(run, entry, days)),
      intentFor: entry => shiftOf(run, entry, days),
      send: saveAllDates,
    });
  },
};
