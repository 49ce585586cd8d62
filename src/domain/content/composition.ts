import * as v from 'valibot';

const text = {title: v.string(), body: v.string()};

const newItem = {
  ...text,
  projectId: v.string(),
  /** Missing for a draft, and for an issue until one is chosen. */
  repository: v.optional(v.object({id: v.string(), nameWithOwner: v.string()})),
};

const AttemptSchema = v.object({
  ...newItem,
  sentAt: v.number(),
  /** The repository's highest issue number before sending. */
  afterNumber: v.number(),
  /** Items that bore the same title before sending. */
  namesakeIds: v.array(v.string()),
  /** Set once the issue exists, and only has to be added to the project. */
  issueId: v.optional(v.string()),
});

const CompositionSchema = v.object({
  ...newItem,
  attempt: v.optional(AttemptSchema),
});
const RevisionSchema = v.object({...text, base: v.object(text)});

/** A request to create something, stored before it is sent, so that it can be looked for. */
export type Attempt = v.InferOutput<typeof AttemptSchema>;

/** An issue or draft that is being written. */
export type Composition = v.InferOutput<typeof CompositionSchema>;

export type NewItem = Omit<Composition, 'attempt'>;

/** Edited text, with the text that the edit began from. */
export type Revision = v.InferOutput<typeof RevisionSchema>;

export const asComposition = (stored: unknown): Composition | undefined =>
  v.is(CompositionSchema, stored) ? stored : undefined;

export const asRevision = (stored: unknown): Revision | undefined =>
  v.is(RevisionSchema, stored) ? stored : undefined;

export const revisionKey = (contentId: string): string => `edit/${contentId}`;
