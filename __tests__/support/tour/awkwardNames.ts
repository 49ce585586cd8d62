export const PROJECT =
  'Customer-facing reliability and internationalisation programme';
export const LONG_TITLE =
  'Downloads that were paused on a metered connection start again from the first byte after the app has been in the background overnight';
export const UNBROKEN_TITLE =
  'NullPointerExceptionInBackgroundTransferCoordinatorDelegateFactoryImplementation';
export const ARABIC_TITLE =
  'تتوقف التنزيلات عند تغيير شبكة Wi-Fi أثناء نقل الملفات الكبيرة!';
export const STATUS = 'Waiting for an answer from the customer';

const REPOSITORY = 'orbit/background-transfer-coordinator-for-mobile';
const LOGIN = 'maximiliana-featherstonehaugh-the-third';

/** A project whose every name is too long, unbroken or written right to left. */
export function addAwkwardNames(github) {
  github.addUser(LOGIN, 'Maximiliana Featherstonehaugh-Cholmondeley');
  github.addRepository(REPOSITORY, {roles: {[LOGIN]: 'WRITE'}});
  const {title: milestone} = github.addMilestone(
    REPOSITORY,
    'The release after the storage migration has finished',
  );
  const project = github.addProject({
    owner: 'orbit',
    title: PROJECT,
    shortDescription: LONG_TITLE,
    repositories: [REPOSITORY],
    statuses: {[STATUS]: 'ORANGE', 'قيد التنفيذ': 'BLUE', Done: 'GREEN'},
    fields: [{name: 'Date promised to the largest customer', type: 'DATE'}],
  });
  const shared = {
    author: LOGIN,
    body: `${ARABIC_TITLE}\n\n- ${ARABIC_TITLE}\n\n${UNBROKEN_TITLE}`,
    assignees: ['mira', 'ravi', 'lena', LOGIN],
    labels: ['needs a decision from the architecture group', 'דחוף', 'bug'],
    milestone,
  };
  for (const issuable of [
    github.addIssue(REPOSITORY, {...shared, title: ARABIC_TITLE}),
    github.addIssue(REPOSITORY, {...shared, title: LONG_TITLE}),
    github.addPullRequest(REPOSITORY, {
      ...shared,
      title: UNBROKEN_TITLE,
      reviewers: ['mira'],
      checks: {[UNBROKEN_TITLE]: 'FAILURE', lint: 'SUCCESS'},
      files: [
        {
          path: `src/transfers/background/${UNBROKEN_TITLE}.ts`,
          patch: `@@ -1 +1 @@\n-// ${ARABIC_TITLE}\n+class ${UNBROKEN_TITLE} {}`,
        },
      ],
    }),
  ]) {
    github.addItem(project, issuable, {Status: STATUS});
    github.addComment(issuable, LONG_TITLE, LOGIN);
    github.addComment(issuable, ARABIC_TITLE, 'mira');
  }
}
