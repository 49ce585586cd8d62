import {
  addSubIssueTitled,
  sendNewSubIssues,
} from '../../../src/stores/content/newSubIssues';
import {setRelated} from '../../../src/stores/content/relationEdits';
import {askFor} from './asking';
import {contentIdIn} from './forms';
import {contentInView} from './triaging';

export const splittingSenders = {
  subIssue({phone}, account, key) {
    const parent = phone.records().contents.get(contentIdIn(key));
    return parent && sendNewSubIssues(account, parent);
  },
};

/** On an issue. */
export const splitting = {
  /** Each must be made under its parent, and after the one entered before it. */
  addSubIssues(run) {
    const {model, phone, pick, small} = run;
    const parent = contentInView(run);
    const projectId = pick([small.id, undefined]);
    let last;
    let adding;
    for (let count = run.roll(3); count >= 0; count -= 1) {
      const earlier = model.words.get(last);
      model.type(
        title => {
          last = title;
          adding = addSubIssueTitled(phone.account, parent, title, projectId);
        },
        issue =>
          issue.parent?.id === parent.id &&
          (!earlier || earlier.hasArrived || earlier.mayBeLost),
      );
    }
    return adding;
  },

  linkSubIssue(run) {
    const {model, phone, pick, issues} = run;
    const issue = contentInView(run);
    const other = phone.records().contents.get(pick(issues).id);
    return (
      other &&
      askFor(run, [[model.ledger.cell(other.id, 'parent'), issue.id]], () =>
        setRelated(phone.account, {issue, relation: 'subIssues', other}, true),
      )
    );
  },
};
