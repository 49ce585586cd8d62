import {groupEntries} from '../../../src/domain/projectView/grouping';
import {contentDetail} from '../../../src/stores/content/contentDetail';
import {createItem, unsavedItems} from '../../../src/stores/content/createItem';
import {questionIn} from '../../../src/stores/content/creationStep';
import {saveEdit} from '../../../src/stores/content/textEdits';
import {unsavedEditOf} from '../../../src/stores/content/unsavedEdits';
import {saveCommentEdit} from '../../../src/stores/conversation/commentEdits';
import {conversation} from '../../../src/stores/conversation/conversation';
import {postComment} from '../../../src/stores/conversation/posting';
import {unsavedCommentEdits} from '../../../src/stores/conversation/unsavedCommentEdit';
import {
  setPostText,
  unsentPost,
} from '../../../src/stores/conversation/unsentPosts';
import {
  quickAdd,
  sendQuickDraft,
} from '../../../src/stores/projectView/quickAddStore';
import {contentIdIn, contentOfKey, idIn, saveOrOverwrite, write} from './forms';
import {wordsIn} from './model';
import {commentsOn, isDraft} from './screens';
import {meanwhile, reword, rewordComment} from './teammates';
import {contentInView} from './triaging';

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
  const asked = ask(
    [
      [cell(title, 'exists'), true],
      ...(status ? [[cell(title, 'Status'), status]] : []),
    ],
    {givesWay: true},
  );
  const outcome = await send();
  asked.end(outcome.ok ? 'saved' : 'unsure');
  return outcome;
}

export const writingSenders = {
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
};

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

export function writePost(run, kind) {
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
};
