const FENCE = '```';

export const STALLED_UPLOADS = `Switching from Wi-Fi leaves \`UploadQueue\` waiting forever. Related to #377.

- [x] Reproduce on a tablet
- [ ] Resume from the last chunk`;

export const NAMELESS_LINK = `<!-- Say what you did, what you expected and what happened. -->
### Steps

1. Share a folder, and remove the last part of the link
2. Open the link on a phone

**Expected:** the folder opens.
**Actual:** the app closes at once.

<details><summary>Stack trace</summary>

${FENCE}text
TypeError: Cannot read property 'split' of undefined
    at extensionOf (files/names.ts:14)
    at SharedLinkScreen (screens/SharedLink.tsx:52)
${FENCE}

</details>

Seen on 1.9.2 and on last night's build.`;

export const EXPORT_LIMIT = `One workspace started 4,100 exports in an hour, and everyone else waited behind it.

| Plan | Exports an hour | At once |
|:--|--:|--:|
| Free | 10 | 1 |
| Team | 120 | 4 |

Answer \`429\` with \`Retry-After\`, so that clients can wait by themselves.`;

export const SPLIT_VIEW = `On a wide window, keep the file list beside the preview.

> [!NOTE]
> Phones keep today's layout, also on their side.

@ravi has the sketches. The sub-issues are in the order that we mean to build them.`;

/** Uses every kind of Markdown that GitHub renders. */
export const releasePlan = (
  screenshot: string,
) => `<!-- Keep this up to date: support reads it. -->
# Orbit 2.0 beta :rocket:

The beta goes to **500 workspaces**[^size], _not_ to ~~everyone~~. @lena runs the release; questions go in #398 or orbit/api#93. The schedule is at https://example.com/orbit/beta.

> [!WARNING]
> The new sync format cannot be rolled back once a device has written to it.

## Before we ship

- [x] Freeze strings
- [ ] Fix the blockers
  - [x] Thumbnails fill the disk (#409)
  - [ ] Uploads stall (#412)
- [ ] Write to [support](mailto:support@example.com)

## Where we stand

| Measure | 1.9 | 2.0 beta | Goal | Owner | Notes |
|:--|--:|--:|--:|:-:|:--|
| Cold start | 1.9 s | **1.1 s** | 1.0 s | @mira | On a four-year-old phone |
| First sync of 10,000 files | 94 s | **31 s** | 30 s | @jonas | Needs \`batch=500\`<br>on the server |
| Sessions without a crash | 99.2% | 99.6% | 99.8% | @ravi | See #425 |

![The upload queue, stuck at 62%](${screenshot})

## Rolling out

1. Turn the flag on for our own workspace
2. Watch the error rate for a day
3. Widen it in steps

${FENCE}ts
export function isInBeta(workspace: Workspace, percent: number): boolean {
  // Hash the id, so that a workspace stays in the beta as the percentage grows.
  return workspace.optedIn && hash(workspace.id) % 100 < percent;
}
${FENCE}

${FENCE}mermaid
graph LR
  Staff --> Fifty[50 workspaces] --> Beta[500 workspaces]
${FENCE}

Retries wait $2^n$ seconds, so the longest total wait is

$$
\\sum_{n=0}^{5} 2^n = 63
$$

<details>
<summary>If something goes wrong</summary>

Press <kbd>Ctrl</kbd> + <kbd>K</kbd> in the console and run:

${FENCE}sh
orbit flags set sync-v2 --percent 0
${FENCE}

<img alt="The queue after a rollback" width="320" src="https://example.com/orbit/rollback.png">

![Build status](https://example.com/orbit/badge.svg) ![The queue draining](https://example.com/orbit/drain.gif)

</details>

> The first sync finished before my coffee did.
> <sub>From the alpha survey</sub>

---

[^size]: About 4% of active workspaces.`;
