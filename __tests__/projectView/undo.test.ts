import {planArchiving} from '../../src/domain/projectItem/plans';
import {runBulk} from '../../src/stores/edit/bulkStore';
import {intentOf} from '../../src/stores/projectItem/bulkIntents';
import {useToasts} from '../../src/stores/toastStore';
import {openShed} from '../edit/fixtures';
import {finish, pass} from '../faults/simulation/time';

test.each([
  ['2 of 2 updated', 0],
  ['1 of 2 updated', 1],
])(
  'after “%s”, Undo is offered for five seconds',
  async (message, refusals) => {
    const {github, phone, entry} = await openShed();
    if (refusals > 0) {
      github.fail('Batch', {type: 'UNPROCESSABLE', at: 'write0'});
    }
    const seen = [];
    useToasts
      .of(phone.account.app)
      .subscribe(({toasts}) => seen.push({toasts, at: Date.now()}));
    const intents = ['Ask mira', 'Ask ravi'].map(title =>
      intentOf(planArchiving(entry(title), true)),
    );

    await finish(runBulk(phone.account, intents));
    await pass(10_000);

    expect(seen).toMatchObject([
      {toasts: [{message, action: {label: 'Undo'}}]},
      {toasts: [], at: seen[0].at + 5_000},
    ]);
  },
);
