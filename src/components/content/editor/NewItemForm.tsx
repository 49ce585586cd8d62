import {View} from 'react-native';
import {isSameText} from '../../../domain/content/itemText';
import {describeFailure} from '../../../domain/failureText';
import type {IssueTemplate} from '../../../domain/issueTemplate';
import {
  answersOf,
  templateProblem,
  withAnswers,
  withTemplate,
} from '../../../domain/issueTemplate/newItem';
import type {NewItemParams} from '../../../domain/routes';
import type {
  Created,
  CreationAnswers,
} from '../../../stores/content/createItem';
import {questionIn} from '../../../stores/content/creationStep';
import {useNewItem} from '../../../stores/content/useNewItem';
import {useToasts} from '../../../stores/toastStore';
import {Notice, Text} from '../../common';
import {IssueForm, TemplateList} from '../../issueTemplate';
import {useRouter} from '../../layout';
import {CreationQuestion} from './CreationQuestion';
import {Destination} from './Destination';
import {EditorFrame} from './EditorFrame';
import {EditorNotices} from './EditorNotices';
import {NewPropertyChips} from './NewPropertyChips';
import {useSaving} from './useSaving';

export function NewItemForm(params: NewItemParams) {
  const {goBack, openScreen, replaceScreen} = useRouter();
  const item = useNewItem(params);
  const {
    isIssue,
    typed,
    attempt,
    template,
    repository,
    rules,
    isSaving,
    change,
  } = item;
  const heading = isIssue ? 'New issue' : 'New draft';
  const showToast = useToasts(state => state.show);
  const {failure, follow, dismissFailure} = useSaving();
  // The attempt's own notice says more, and follows a late confirmation.
  const showsFailure =
    !questionIn(failure) &&
    !(failure?.facts.isUnconfirmed && (attempt?.issueId ?? attempt?.itemId));

  const form = Array.isArray(template?.body) ? template.body : undefined;
  // An issue that may exist already must be finished, whatever the rules say now.
  const needsTemplate =
    rules.data?.allowsBlank === false && !template && !attempt;
  const problem = needsTemplate
    ? `${repository?.nameWithOwner} takes no blank issues.`
    : templateProblem(typed);
  const isAwaitingRules = rules.isLoading && !rules.data;
  const rulesFailure = rules.data ? rules.notice : rules.failure;

  const pickTemplate = (picked?: IssueTemplate) =>
    change({...withTemplate(typed, picked), repository});

  function showCreated({contentId, item: added, laterText}: Created) {
    if (laterText === 'inForm') {
      showToast({
        message: 'The first one is finished. Save to create this one.',
      });
      return;
    }
    replaceScreen('Item', {contentId, projectId: added?.projectId});
    if (laterText === 'inEdit') {
      openScreen('Editor', {mode: 'edit', contentId});
      showToast({
        message:
          'The first try did go through. Save to apply your later changes.',
      });
    }
  }

  const save = (answers?: CreationAnswers) =>
    follow(
      item.create(answers),
      showCreated,
      ({laterText}) =>
        laterText &&
        `The first try did go through. Your later text is kept under ${laterText === 'inEdit' ? 'Edit' : heading}.`,
    );

  function discard() {
    item.discard();
    goBack();
  }

  return (
    <EditorFrame
      heading={heading}
      subtitle={item.project?.title}
      text={typed}
      onChange={change}
      repository={repository?.nameWithOwner}
      disabledReason={item.disabledReason}
      isReady={!isIssue || (repository !== undefined && !isAwaitingRules)}
      problem={problem}
      isSaving={isSaving}
      onSave={() => save()}
      onDiscard={item.isBegun ? discard : undefined}
      hidesBody={form !== undefined || (needsTemplate && !typed.body)}
      notices={
        <EditorNotices
          disabledReason={item.disabledReason}
          failure={showsFailure ? failure : undefined}
          attempt={isSaving ? undefined : attempt}
        />
      }
      aside={
        <>
          <Destination item={item} onPickTemplate={pickTemplate} />
          {rulesFailure && !item.disabledReason && (
            <Notice
              tone="caution"
              title="The templates couldn’t be read"
              detail={describeFailure(rulesFailure).title}
              action={{label: 'Retry', onPress: rules.refresh}}
            />
          )}
          <NewPropertyChips item={item} />
          {item.dropsFormProperties && (
            <Notice
              title="The form’s labels, assignees and type won’t be set"
              detail="Without triage access, only GitHub’s website can set them."
            />
          )}
        </>
      }>
      {form && (
        <IssueForm
          key={template?.filename}
          form={form}
          answers={answersOf(typed)}
          repository={repository?.nameWithOwner}
          readOnly={isSaving}
          onChange={answers => change(withAnswers(typed, answers))}
        />
      )}
      {problem ? (
        <View className="gap-1.5">
          <Text size="footnote" font="medium" tone="ink-soft">
            {problem}
          </Text>
          {needsTemplate && rules.data && (
            <TemplateList folder={rules.data} onPick={pickTemplate} />
          )}
        </View>
      ) : null}
      <CreationQuestion
        failure={failure}
        hasNewText={attempt && !isSameText(attempt, typed)}
        onAnswer={save}
        onClose={dismissFailure}
      />
    </EditorFrame>
  );
}
