import {and, eq, notInArray, sql} from 'drizzle-orm';
import {
  isSameRule,
  projectIdsOf,
  PULL_EVENT_LABELS,
  type Rule,
} from '../src/domain/automation';
import {toFailure} from '../src/domain/failure';
import type {Context} from './context';
import {inTransaction} from './db/database';
import {links, rules, watches, type Link} from './db/schema';
import {githubAs} from './github/credentials';
import {fetchRuleTargets} from './github/projects';
import {findLink} from './links';
import {Refusal} from './refusal';
import {MS_PER_POINT} from './worker/allowance';

const notConnected = () =>
  new Refusal('not_connected', 'Connect automation to GitHub first.');
const invalid = (message: string) => new Refusal('invalid_rule', message);

export const rulesOf = ({db}: Context, userId: number): Promise<Rule[]> =>
  db.query.rules.findMany({
    columns: {projectId: true, event: true, statusOptionId: true},
    where: eq(rules.userId, userId),
    orderBy: [rules.projectId, rules.event],
  });

async function checkAgainstGitHub(context: Context, link: Link, fresh: Rule[]) {
  if (fresh.length === 0) {
    return [];
  }
  const github = githubAs(context, link);
  const projects = await fetchRuleTargets(github, projectIdsOf(fresh)).catch(
    error => {
      throw toFailure(error).kind === 'unauthorized' ? notConnected() : error;
    },
  );
  for (const {projectId, event, statusOptionId} of fresh) {
    const project = projects.find(({id}) => id === projectId);
    if (!project?.isPersonal) {
      throw invalid('Automation works only on your own personal projects.');
    }
    if (!project.statusOptionIds.includes(statusOptionId)) {
      throw invalid(
        `${project.title} has no such status for “${PULL_EVENT_LABELS[event]}”.`,
      );
    }
  }
  return projects;
}

/**
 * Rules that were already there are kept as they are, with their start: a
 * deleted option in one project doesn't stand in the way of editing another.
 */
export async function replaceRules(
  context: Context,
  userId: number,
  wanted: Rule[],
): Promise<void> {
  const link = await findLink(context, userId);
  if (!link) {
    throw notConnected();
  }
  const existing = await rulesOf(context, userId);
  const fresh = wanted.filter(
    rule => !existing.some(old => isSameRule(old, rule)),
  );
  const checked = await checkAgainstGitHub(context, link, fresh);
  const now = new Date(context.now());
  const spentMs = checked.length > 0 ? MS_PER_POINT : 0;

  await inTransaction(context.db, async tx => {
    // Updating the link first locks it, so one user's saves run one at a time.
    await tx
      .update(links)
      .set({
        nextTurnAt: now,
        allowanceFullAt: sql`greatest(${links.allowanceFullAt}, ${now}) + ${spentMs} * interval '1 ms'`,
      })
      .where(eq(links.userId, userId));
    const previous = await tx
      .delete(rules)
      .where(eq(rules.userId, userId))
      .returning();
    await tx
      .delete(watches)
      .where(
        and(
          eq(watches.userId, userId),
          notInArray(watches.projectId, projectIdsOf(wanted)),
        ),
      );
    for (const {id: projectId, statusOptionIds} of checked) {
      await tx
        .insert(watches)
        .values({
          userId,
          projectId,
          statusOptionIds,
          createdAt: now,
          dueAt: now,
        })
        .onConflictDoUpdate({
          target: [watches.userId, watches.projectId],
          set: {statusOptionIds},
        });
    }
    const rows = wanted.map(
      rule =>
        previous.find(old => isSameRule(old, rule)) ?? {
          ...rule,
          userId,
          createdAt: now,
        },
    );
    if (rows.length > 0) {
      await tx.insert(rules).values(rows);
    }
  });
}
