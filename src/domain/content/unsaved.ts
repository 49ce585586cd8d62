import * as v from 'valibot';
import {AnswersSchema, IssueTemplateSchema} from '../issueTemplate';
import {FieldValueSchema} from '../project';

const text = {title: v.string(), body: v.string()};

/** Names are looked up once the issue exists. Null is a value that the person cleared. */
const PropertiesSchema = v.object({
  /** By field id. */
  fieldValues: v.optional(v.record(v.string(), v.nullable(FieldValueSchema))),
  assignees: v.optional(
    v.array(
      v.object({
        id: v.optional(v.string()),
        login: v.string(),
        avatarUrl: v.optional(v.string()),
      }),
    ),
  ),
  labels: v.optional(
    v.array(v.object({name: v.string(), color: v.optional(v.string())})),
  ),
  milestone: v.nullish(v.object({title: v.string()})),
  issueType: v.nullish(v.string()),
  parent: v.nullish(
    v.object({
      id: v.string(),
      repository: v.string(),
      number: v.number(),
      title: v.string(),
    }),
  ),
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
  /** A template's name, by which GitHub sets labels and assignees for someone who may not. */
  issueTemplate: v.optional(v.string()),
  /** Further projects that its form names, as `owner/number`. */
  formProjects: v.optional(v.array(v.string())),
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

/** What the editor makes the body and the properties from. */
const EditorStateSchema = v.object({
  template: v.optional(IssueTemplateSchema),
  /** By a form's filename. */
  answers: v.optional(v.record(v.string(), AnswersSchema)),
  /** By filename, the text that was left under another template. */
  bodies: v.optional(v.record(v.string(), v.string())),
  /** What the view's filter gave at the last save. A retry may start from another view. */
  fromFilter: v.optional(PropertiesSchema),
  /** These replace what the template and the view's filter give. */
  picked: v.optional(PropertiesSchema),
});

export const UnsavedItemSchema = v.object({
  ...newItem,
  editor: v.optional(EditorStateSchema),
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
