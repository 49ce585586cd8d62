import {isNotNull, relations} from 'drizzle-orm';
import {
  bigint,
  boolean,
  foreignKey,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import {
  EVENT_OUTCOMES,
  PULL_EVENTS,
  type AutomationProblem,
} from '../../src/domain/automation';

const instant = () => timestamp({withTimezone: true});

/** GitHub's numeric id, which survives a change of login. */
const userId = () => bigint({mode: 'number'}).notNull();

export const pullEvent = pgEnum('pull_event', PULL_EVENTS);
export const eventOutcome = pgEnum('event_outcome', EVENT_OUTCOMES);

export const entitlements = pgTable(
  'entitlements',
  {
    /** `purchase:<the store's id>` or `operator:<user id>`. */
    id: text().primaryKey(),
    userId: userId(),
    /** When it last became active. */
    startedAt: instant().notNull(),
    expiresAt: instant(),
    sealedReceipt: text(),
    recheckAt: instant(),
    /** The store has said that the purchase ran out. */
    lapsed: boolean().notNull().default(false),
  },
  table => [index().on(table.userId)],
);

/** Web flows that were started and have not come back yet. */
export const authorizations = pgTable('authorizations', {
  userId: userId().primaryKey(),
  /** Cleared by the first callback that brings it. */
  stateHash: text().unique(),
  sealedVerifier: text().notNull(),
  expiresAt: instant().notNull(),
});

export const links = pgTable(
  'links',
  {
    userId: userId().primaryKey(),
    sealedTokens: text().notNull(),
    revoked: boolean().notNull().default(false),
    connectedAt: instant().notNull(),
    /** Null while there is nothing to do. */
    nextTurnAt: instant(),
    /** A worker has the user's turn, and keeps extending this while it lives. */
    leasedUntil: instant(),
    /** A process is renewing the tokens, and others wait for its result until then. */
    renewingUntil: instant(),
    /** No call to GitHub is made before then. */
    pausedUntil: instant(),
    /** When the user's allowance of points is whole again. */
    allowanceFullAt: instant().notNull(),
  },
  table => [index().on(table.nextTurnAt)],
);

const linkedUserId = () =>
  userId().references(() => links.userId, {onDelete: 'cascade'});

/** Where a pass over a project's items stands. */
export interface SweepProgress {
  startedAt: number;
  /** When the items with open pull requests were last read between pages. */
  openPullsReadAt: number;
  cursor?: string;
  pageSize: number;
  problems: AutomationProblem[];
}

/** The projects that have rules. */
export const watches = pgTable(
  'watches',
  {
    userId: linkedUserId(),
    projectId: text().notNull(),
    createdAt: instant().notNull(),
    statusOptionIds: text().array().notNull(),
    dueAt: instant().notNull(),
    sweep: jsonb().$type<SweepProgress>(),
    /** When the last whole sweep began. */
    sweptAt: instant(),
    problems: jsonb().$type<AutomationProblem[]>().notNull().default([]),
  },
  table => [primaryKey({columns: [table.userId, table.projectId]})],
);

const belongsToWatch = (table: {userId: AnyPgColumn; projectId: AnyPgColumn}) =>
  foreignKey({
    columns: [table.userId, table.projectId],
    foreignColumns: [watches.userId, watches.projectId],
  }).onDelete('cascade');

export const rules = pgTable(
  'rules',
  {
    userId: userId(),
    projectId: text().notNull(),
    event: pullEvent().notNull(),
    statusOptionId: text().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({columns: [table.userId, table.projectId, table.event]}),
    belongsToWatch(table),
  ],
);

/** The items that are, or are linked to, pull requests. */
export const items = pgTable(
  'items',
  {
    userId: userId(),
    projectId: text().notNull(),
    itemId: text().notNull(),
    /** A digest of its pull requests, as the last sweep saw them. */
    fingerprint: text().notNull(),
    hasOpenPull: boolean().notNull(),
    /** Set while a change waits to be looked at. */
    dueAt: instant(),
    /** A status write was begun, and its result is not known. */
    writing: boolean().notNull().default(false),
    handledEvent: pullEvent(),
    handledAt: instant(),
  },
  table => [
    primaryKey({columns: [table.userId, table.projectId, table.itemId]}),
    belongsToWatch(table),
    index().on(table.userId, table.dueAt).where(isNotNull(table.dueAt)),
  ],
);

/** Each user's latest handled events, also those that needed no move. */
export const moves = pgTable(
  'moves',
  {
    id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
    userId: linkedUserId(),
    itemId: text().notNull(),
    itemTitle: text().notNull(),
    pull: text().notNull(),
    event: pullEvent().notNull(),
    eventAt: instant().notNull(),
    outcome: eventOutcome().notNull().default('moved'),
    statusName: text().notNull(),
    appliedAt: instant().notNull(),
  },
  table => [
    unique().on(table.userId, table.itemId, table.event, table.eventAt),
  ],
);

export const linkRelations = relations(links, ({many}) => ({
  entitlements: many(entitlements),
  watches: many(watches),
  items: many(items),
}));

const linkOf = (table: typeof entitlements | typeof watches | typeof items) =>
  relations(table, ({one}) => ({
    link: one(links, {fields: [table.userId], references: [links.userId]}),
  }));

export const entitlementRelations = linkOf(entitlements);
export const watchRelations = linkOf(watches);
export const itemRelations = linkOf(items);

export type EntitlementRow = typeof entitlements.$inferSelect;
export type Link = typeof links.$inferSelect;
export type Watch = typeof watches.$inferSelect;
export type TrackedItem = typeof items.$inferSelect;
