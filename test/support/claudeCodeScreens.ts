// Screens written for the tests, in the layouts that Claude Code 2.1 draws at 60 columns.

export const RULE = '─'.repeat(60);
const DASHED_RULE = '╌'.repeat(60);

export function formatInputBox(text = '', footer = '⏸ manual mode on'): string {
  return `${RULE}\n❯\u00a0${text}\n${RULE}\n  ${footer}\n`;
}

export const COMMAND_SCREEN = `⏺ Bash(npm run build)

${RULE}
 Bash command
 Tip: auto mode handles these prompts for you — choose
 "switch to auto mode" below
 Build and upload
${DASHED_RULE}
 │ npm run build -- --target production --sourcemap &&
 │ ./upload.sh
 │ for f in a b; do
 │   echo "$f"
 │ done
${DASHED_RULE}
 ⚠ Claude Code will automatically deny this request in 1:32,
 to avoid blocking progress

 Do you want to proceed?
 ❯ 1. Yes
   2. Yes, and always allow access to /srv/shop from this
      project
   3. Yes, and switch to auto mode · no more prompts
   4. No

 Esc to cancel · Tab to amend

`;

export const UNRULED_COMMAND_SCREEN = `${RULE}
 Bash command

   git push origin main
   Publish the branch

 Do you want to proceed?
 ❯ 1. Yes
   2. No

 Esc to cancel · Tab to amend`;

export const EDIT_SCREEN = `${RULE}
 Edit file
 src/plan.ts
${DASHED_RULE}
 4 -const retries = 1;
 4 +const retries = 3;
${DASHED_RULE}
 Do you want to make this edit to plan.ts?
 ❯ 1. Yes
   2. Yes, and switch to accept edits for this session
      (shift+tab)
   3. No

 Esc to cancel · Tab to amend`;

export const FETCH_SCREEN = `${RULE}
 Fetch
 Claude wants to fetch content from example.com
${DASHED_RULE}
 url: https://example.com/changelog
${DASHED_RULE}
 Do you want to allow Claude to fetch this content?
 ❯ 1. Yes
   2. Yes, and don't ask again for example.com
   3. No, and tell Claude what to do differently (esc)`;

export const NETWORK_SCREEN = `${RULE}
 Network request outside of sandbox

   Host: registry.example.com

   Do you want to allow this connection?
   ❯ 1. Yes
     2. No, and tell Claude what to do differently (esc)`;

export const MCP_SCREEN = `${RULE}
 Tool use

   tracker - close_issue(id: 7) (MCP)

 Do you want to proceed?
 ❯ 1. Yes
   2. No

 Esc to cancel`;

export const QUESTION_SCREEN = `${RULE}
←  ☒ Cache  ☐ Region  ✔ Submit  →

│ Which region should host the database and its replicas,
│ given the latency?

❯ 1. Frankfurt, close to most of the customers who use the
     shop
     1. Cheap. 2. Close.
  2. Virginia ✔
     Far away
  3. Type something.
${RULE}
  4. Chat about this

Enter to select · Tab/Arrow keys to navigate · Esc to
cancel`;

export const MULTI_SELECT_SCREEN = `${RULE}
←  ☒ Checks  ✔ Submit  →

Which checks should run?

❯ 1. [✔] Types
  The compiler
  2. [ ] Lint
  The style rules
  3. [ ] Type something
     Submit
${RULE}
  4. Chat about this

Enter to select · ↑/↓ to navigate · Esc to cancel`;

export const PADDED_MULTI_SELECT_SCREEN = `${RULE}
  Ask  Cache ✔   Checks   Submit

  Which checks should run?
  ❯ 1. [✔] Types
           The compiler
    2. [ ] Lint
    3. [ ] Type something else
       Next

  ←/→ to switch · space to toggle · esc to cancel`;

export const PREVIEW_SCREEN = `${RULE}
 ☐ Header

Which header?

❯ 1. Centred      ┌──────────┐
  2. Split        │   Shop   │
                  └──────────┘

                  Notes: press n to add notes

${RULE}
  Chat about this

Enter to select · n to add notes · Esc to cancel`;

export const REVIEW_SCREEN = `${RULE}
←  ☒ Checks  ✔ Submit  →

Review your answers

 ● Which checks should run?
   → Types

Ready to submit your answers?

❯ 1. Submit answers
  2. Cancel`;

export const PLAN_SCREEN = `  ${'─'.repeat(56)}
   Claude has written up a plan and is ready to execute.
   Would you like to proceed?

   ❯ 1. Yes, and use auto mode
     2. Yes, manually approve edits
     3. Tell Claude what to change
        shift+tab to approve with this feedback

   ctrl+g to edit in Vim · ~/.claude/plans/cache.md`;

export const TRUST_SCREEN = `${RULE}
 Accessing workspace:

 /srv/shop

 Quick safety check: Is this a project you created or one
 you trust? If not, review it first.

 ❯ No, exit
   Yes, I trust this folder

 Enter to confirm · Esc to cancel`;

/** Moves the cursor to the row that starts with `rowText`. */
export function moveCursor(screenText: string, rowText: string): string {
  return screenText.replace('❯ ', '  ').replace(`  ${rowText}`, `❯ ${rowText}`);
}
