import {groupEntries} from '../../../src/domain/projectView/grouping';
import {conflictOf, rebaseEdit} from '../../../src/domain/textEdit/merge';
import {contentDetail} from '../../../src/stores/content/contentDetail';
import {createItem, unsavedItems} from '../../../src/stores/content/createItem';
import {questionIn} from '../../../src/stores/content/creationStep';
import {saveEdit} from '../../../src/stores/content/textEdits';
import {unsavedEditOf} from '../../../src/stores/content/unsavedEdits';
import {saveCommentEdit} from '../../../src/stores/conversation/commentEdits';
import {conversation} from '../../../src/stores/conversation/conversation';
import {
  postComment,
  submitReview,
} from '../../../src/stores/conversation/posting';
import {unsavedCommentEdits} from '../../../src/stores/conversation/unsavedCommentEdit';
import {
  setPostText,
  unsentPost,
} from '../../../src/stores/conversation/unsentPosts';
import {
  quickAdd,
  sendQuickDraft,
} from '../../../src/stores/projectView/quickAddStore';
import {perScope} from '../../../src/stores/scope';
import {itemOnGitHub, setWishes, toldBy} from './asking';
import {marksIn} from './cells';
import {allContents, wordsIn} from './model';
import {commentsOn, isDraft, isPull} from './screens';
import {meanwhile, reword, rewordComment} from './teammates';
import {contentInView} from './triaging';

/** A form takes no typing while it is being saved. */
const savingIn = perScope(() => new Set());

const groupIn = ({pick}, project) =>
  pick(groupEntries([], [project], {by: 'status'}));

/** Asked whether to send a draft again, the person looks on GitHub first. */
async function withConsent({model}, text, send) {
  const outcome = await send({firstTry: 'update'});
  const isThere = wordsIn(text).some(word => model.words.get(word).hasArrived);
  return questionIn(outcome.failure) === 'resend' && !isThere
    ? send({firstTry: 'update', mayResend: true})
    : outcome;
}

/** Each try asks again for a draft in the column that the title was typed in. */
async function intoColumn({model}, title, send) {
  const {status} = model.words.get(title);
  const {ask, cell} = model.ledger;
  const asked = ask([
    [cell(title, 'exists'), true],
    ...(status ? [[cell(title, 'Status'), status]] : []),
  ]);
  const outcome = await send();
  asked.end(outcome.ok ? 'saved' : 'unsure');
  return outcome;
}

/** Shown a conflict, the person overwrites. That gives up the words shown, and no later ones. */
async function saveOrOverwrite(run, subject, edit, {save, rival}) {
  const {ledger} = run.model;
  const [seen, wanted] = [edit.base, edit.edited].map(parts =>
    marksIn(Object.values(parts).join(' ')),
  );
  const asked = ledger.ask(setWishes(run, subject.id, 'text', seen, wanted), {
    writesWhole: true,
  });
  const outcome = await save(edit);
  asked.end(toldBy(outcome.failure));
  if (!conflictOf(outcome.failure)) {
    return outcome;
  }
  if (run.roll(2) && run.github.exists(subject)) {
    rival(run, subject);
  }
  return saveOrOverwrite(run, subject, rebaseEdit(edit, outcome.failure), {
    save,
    rival,
  });
}

/** By the first part of an unsent text's key: what its Save button does. */
const SENDERS = {
  new(run, account, key, {attempt: _, ...typed}) {
    return withConsent(run, typed, consent =>
      createItem(account, unsavedItems.at(account, idIn(key)), typed, consent),
    );
  },

  quickDraft: (run, account, key, value) =>
    withConsent(run, value, consent =>
      intoColumn(run, value.title, () =>
        sendQuickDraft(account, {id: idIn(key), value}, consent),
      ),
    ),

  edit(run, account, key, {base, title, body}) {
    // The editor may still show a draft that was converted since.
    const content =
      [run.phone.screen?.content].find(
        shown => shown?.id === contentIdIn(key),
      ) ?? contentOfKey(run, key);
    return (
      content &&
      saveOrOverwrite(
        run,
        content,
        {base, edited: {title, body}},
        {
          save: edit => saveEdit(account, content.id, edit),
          rival: reword,
        },
      )
    );
  },

  revision(run, account, key, {id, kind, base, text}) {
    const content = contentOfKey(run, key);
    return saveOrOverwrite(
      run,
      commentsOn(content).find(comment => comment.id === id),
      {base: {body: base}, edited: {body: text}},
      {
        save: edit => saveCommentEdit(account, content.id, {id, kind}, edit),
        rival: rewordComment,
      },
    );
  },

  comment({phone}, account, key, {text}) {
    const issuable = phone.records().contents.get(contentIdIn(key));
    return text && issuable && postComment(account, issuable);
  },

  review({phone, github}, account, key, {text}) {
    const {id, number, headRefOid: commit} = github.pull(contentIdIn(key));
    const verdict = number % 2 ? 'approved' : 'changes_requested';
    const pull = phone.records().contents.get(id);
    return text && pull && submitReview(account, pull, {verdict, commit});
  },
};

const idIn = key => key.slice(key.indexOf('/') + 1);
const contentIdIn = key => key.split('/')[1];

export const contentOfKey = (run, key) =>
  allContents(run).find(({id}) => id === contentIdIn(key)) ??
  itemOnGitHub(run, run.phone.unsent().values[key]?.draftItemId)?.content;

export async function sendUnsent(run, key) {
  const {account} = run.phone;
  const saving = savingIn(account);
  if (saving.has(key)) {
    return undefined;
  }
  saving.add(key);
  const kept = run.phone.unsent().values[key];
  const outcome = await SENDERS[key.split('/')[0]](run, account, key, kept);
  saving.delete(key);
  return outcome;
}

/** Adds a word to a form. Mostly it is then sent, and at once again if that fails. */
async function write(run, key, keep) {
  const {account} = run.phone;
  if (savingIn(account).has(key)) {
    return undefined;
  }
  run.model.type(keep);
  const [sends, insists] = [run.roll(4) > 0, run.roll(2) > 0];
  const outcome = sends && (await sendUnsent(run, key));
  const canRetry =
    run.phone.account === account && key in run.phone.unsent().values;
  return outcome?.failure && insists && canRetry
    ? sendUnsent(run, key)
    : outcome;
}

function writeInEditor(run, {key, get, keep}, blank) {
  const kept = get() ?? blank;
  const part = kept.title ? run.pick(['title', 'body']) : 'title';
  return write(run, key, word =>
    keep({...kept, [part]: `${kept[part]} ${word}`.trim()}),
  );
}

function writeNew(run, mode, details) {
  const projectId = run.pick(run.phone.screen.projects).id;
  return writeInEditor(
    run,
    unsavedItems.at(run.phone.account, `${mode}/${projectId}`),
    {
      projectId,
      title: '',
      body: '',
      ...details,
    },
  );
}

function writePost(run, kind) {
  const {account, screen} = run.phone;
  const post = {kind, contentId: screen.content.id};
  const {text} = unsentPost(account, post);
  return write(run, `${kind}/${post.contentId}`, word =>
    setPostText(account, post, `${text} ${word}`.trim()),
  );
}

/** On a screen with project items. */
export const creating = {
  newIssue(run) {
    const {id, nameWithOwner} = run.repository;
    return writeNew(run, 'issue', {repository: {id, nameWithOwner}});
  },

  newDraft: run => writeNew(run, 'draft'),

  quickAdd(run) {
    const {project} = run.pick(run.phone.entries());
    let adding;
    run.model.type(title => {
      const group = groupIn(run, project);
      run.model.words.get(title).status = !group.isUnset && group.title;
      adding = intoColumn(run, title, () =>
        quickAdd(run.phone.account, 'scope', group, {
          projectId: project.id,
          title,
        }),
      );
    });
    return adding;
  },
};

/** On Item Detail. */
export const discussing = {
  editText(run) {
    const {id, title} = contentInView(run);
    const base = {title, body: run.phone.data(contentDetail, id).body};
    const {
      account,
      screen: {content},
    } = run.phone;
    const draftItemId = isDraft(content) ? content.items[0]?.id : undefined;
    if (run.roll(3) === 0 && run.github.exists(content)) {
      reword(run, content);
    }
    return writeInEditor(run, unsavedEditOf(account, id), {
      ...base,
      base,
      draftItemId,
    });
  },

  editComment(run) {
    const {
      account,
      screen: {content},
    } = run.phone;
    const [shown] = run.phone.data(conversation, content.id)?.comments ?? [];
    if (!shown) {
      return undefined;
    }
    const {id, kind, body} = shown;
    const {key, get, keep} = unsavedCommentEdits.at(account, content.id);
    const kept = get() ?? {id, kind, base: body, text: body};
    meanwhile(run, content.items[0]?.id, 'theyEditComment');
    return write(run, key, word =>
      keep({...kept, text: `${kept.text} ${word}`}),
    );
  },

  comment: run =>
    isDraft(run.phone.screen.content) || writePost(run, 'comment'),

  review: run => isPull(run.phone.screen.content) && writePost(run, 'review'),
};

export const retrying = {
  sendAgain(run) {
    const key = run.pick(Object.keys(run.phone.unsent().values));
    return key && sendUnsent(run, key);
  },
};
