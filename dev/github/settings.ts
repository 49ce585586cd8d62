/** How the stand-in behaves. Each can be changed while it runs. */
export interface Settings {
  /** Milliseconds added to every reply. */
  latency: number;
  /** Whether GraphQL replies take as long as GitHub's are reported to. */
  paced: boolean;
  /** Milliseconds by which a project's item list trails writes. */
  listLag: number;
  /** Milliseconds by which search trails writes. */
  searchLag: number;
  /** Milliseconds before a project's built-in workflows act. */
  workflowDelay: number;
  /** Seconds that a device must leave between polls. */
  deviceInterval: number;
  /** Seconds that a device code lasts. */
  deviceCodeLifetime: number;
  /** Seconds that a token lasts; null gives lasting tokens with no refresh token. */
  tokenLifetime: number | null;
  secondaryLimits: boolean;
  /** Leaves issue fields out of an item's values, as GitHub is reported to at times. */
  omitsIssueFieldValues: boolean;
  /** What a change of status leaves in the timeline. GitHub's users report all three. */
  statusEvents: 'whole' | 'withoutProject' | 'missing';
  /** What `updated:` in a project's filter goes by. GitHub doesn't say. */
  updatedFilterReads: 'item' | 'content';
  /** What replacing a field's options or iterations does to those sent with their ids. */
  listReplacement: 'keepsValues' | 'dropsValues' | 'ignoresIds';
  /** Reads every issue search in the newer syntax, where repeated qualifiers must all hold. */
  advancedSearchOnly: boolean;
  /** `Type`, `Type.field` or `Type.field.argument`: what an older Enterprise Server lacks. */
  absentFromSchema: string[];
  /** `Type.field`: fields that fail wherever they are read. */
  failingFields: string[];
  /** How many of the latest requests the log keeps. */
  logSize: number;
  clock: () => number;
}

export const DEFAULT_SETTINGS: Settings = {
  latency: 0,
  paced: false,
  listLag: 0,
  searchLag: 0,
  workflowDelay: 3000,
  deviceInterval: 5,
  deviceCodeLifetime: 900,
  tokenLifetime: 28_800,
  secondaryLimits: true,
  omitsIssueFieldValues: false,
  statusEvents: 'whole',
  updatedFilterReads: 'item',
  listReplacement: 'keepsValues',
  advancedSearchOnly: false,
  absentFromSchema: [],
  failingFields: [],
  logSize: 20_000,
  clock: () => Date.now(),
};
