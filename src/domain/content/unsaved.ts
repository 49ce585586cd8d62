import * as v from 'valibot';
import {FieldValueSchema} from '../project';

const text = {title: v.string(), body: v.string()};

const PropertiesSchema = v.object({
  /** By field id. */
  fieldValues: v.optional(v.record(v.string(), FieldValueSchema)),
  assignees: v.optional(v.array(v.object({id: v.string(), login: v.string()}))),
});

/** What a new item is given once it exists. */
export type NewProperties = v.InferOutput<typeof PropertiesSchema>;

const newItem = {
  ...text,
  /** Missing for an issue that goes in no project. */
  projectId: v.optional(v.string()),
  /** Missing for a draft, and for an issue until one is chosen. */
  repository: v.optional(v.object({id: v.string(), nameWithOwner: v.string()})),
  properties: v.optional(PropertiesSchema),
};

const AttemptSchema = v.object({
  ...newItem,
  sentAt: v.number(),
  /** The repository's highest issue number before sending. */
  afterNumber: v.number(),
  /** Items that bore the same title before sending. */
  namesakeIds: v.array(v.string()),
  /** Set once the issue exists, and only lacks its project or properties. */
  issueId: v.optional(v.string()),
  /** Set once the draft exists, and only lacks its properties. */
  itemId: v.optional(v.string()),
});

export const UnsavedItemSchema = v.object({
  ...newItem,
  attempt: v.optional(AttemptSchema),
});
export const UnsavedEditSchema = v.object({
  ...text,
  base: v.object(text),
  /** For a draft: the item that holds it, and still will once it is an issue. */
  draftItemId: v.optional(v.string()),
});

/** A request to create something, stored before it is sent, so that it can be looked for. */
export type Attempt = v.InferOutput<typeof AttemptSchema>;

/** An issue or draft that is being written. */
export type UnsavedItem = v.InferOutput<typeof UnsavedItemSchema>;

export type NewItem = Omit<UnsavedItem, 'attempt'>;

/** Edited text, with the text that the edit began from. */
export type UnsavedEdit = v.InferOutput<typeof UnsavedEditSchema>;
