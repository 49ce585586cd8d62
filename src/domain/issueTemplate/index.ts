import * as v from 'valibot';

const question = {
  /** Its id, or else its label. */
  key: v.string(),
  label: v.string(),
  /** Markdown. */
  description: v.string(),
  isRequired: v.boolean(),
};

const FormFieldSchema = v.variant('type', [
  v.object({
    ...question,
    type: v.picklist(['input', 'textarea', 'upload']),
    placeholder: v.string(),
    initial: v.string(),
    /** The answer becomes a code block in this language. */
    render: v.optional(v.string()),
  }),
  v.object({
    ...question,
    type: v.literal('dropdown'),
    options: v.array(v.string()),
    isMultiple: v.boolean(),
    initial: v.array(v.string()),
  }),
  v.object({
    ...question,
    type: v.literal('checkboxes'),
    /** Markdown. */
    options: v.array(v.string()),
    requiredOptions: v.array(v.string()),
  }),
]);
export type FormField = v.InferOutput<typeof FormFieldSchema>;
export type TextFormField = Extract<FormField, {placeholder: string}>;
export type ChoiceFormField = Extract<FormField, {options: string[]}>;

const FormElementSchema = v.variant('type', [
  FormFieldSchema,
  v.object({type: v.literal('markdown'), text: v.string()}),
]);
export type FormElement = v.InferOutput<typeof FormElementSchema>;

/** Unsent text stores the template that it began from, so a change needs a migration. */
export const IssueTemplateSchema = v.object({
  filename: v.string(),
  name: v.string(),
  about: v.string(),
  title: v.string(),
  labels: v.array(v.string()),
  assignees: v.array(v.string()),
  issueType: v.optional(v.string()),
  /** Each is `owner/number`. Only forms have them. */
  projects: v.optional(v.array(v.string())),
  /** A Markdown template's text, or a form's elements. */
  body: v.union([v.string(), v.array(FormElementSchema)]),
});
export type IssueTemplate = v.InferOutput<typeof IssueTemplateSchema>;

export const AnswersSchema = v.array(
  v.object({
    key: v.string(),
    value: v.union([v.string(), v.array(v.string())]),
  }),
);
/** The text or the options of each field that was touched. */
export type Answers = v.InferOutput<typeof AnswersSchema>;

export interface ContactLink {
  name: string;
  about: string;
  url: string;
}

/** What a repository's `.github/ISSUE_TEMPLATE` folder says. */
export interface TemplateFolder {
  templates: IssueTemplate[];
  contactLinks: ContactLink[];
  allowsBlank: boolean;
  brokenFiles: {filename: string; problem: string}[];
}

/** How the viewer can file an issue in a repository. */
export interface FilingRules extends TemplateFolder {
  /** Whether the viewer may set labels, assignees, a milestone and a type. */
  canTriage: boolean;
  takesIssueType: boolean;
}
