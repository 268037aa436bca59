import type { AgentSpec } from '../../demo/demoTypes';

const PROJECTS_TABLE = `export const projects = pgTable('projects', {
  id: uuid('id').primaryKey(),
  name: text('name').notNull(),
  createdAt: timestamp('created_at').notNull(),
});`;

const MIGRATION = `ALTER TABLE projects ADD COLUMN archived_at timestamptz;

CREATE INDEX projects_active_idx ON projects (owner_id)
  WHERE archived_at IS NULL;

CALL backfill_archived_at(batch_size => 1000);`;

export const ARCHIVE_AGENT: AgentSpec = {
  agent: 'claude-code',
  title: 'Archive projects',
  conversation: [
    { type: 'user', text: 'How should we archive projects without slowing down the list query?' },
    {
      type: 'command',
      command: 'rg -c "from\\(projects\\)" src',
      description: 'Count the queries on projects',
      output: 'src/routes/projects.ts:4\nsrc/jobs/digest.ts:1',
    },
    {
      type: 'agent',
      text: `Five queries read \`projects\`. There are two ways to do it:

| Approach | List query | Restore |
| --- | --- | --- |
| Timestamp column | Partial index | One update |
| Archive table | Unchanged | Copy rows back |

I would use the column with a [partial index](https://www.postgresql.org/docs/current/indexes-partial.html):

\`\`\`sql
CREATE INDEX projects_active_idx ON projects (owner_id)
  WHERE archived_at IS NULL;
\`\`\``,
    },
    { type: 'user', text: 'Add an archived_at column to projects and backfill it.' },
    { type: 'read', path: 'db/schema.ts', content: PROJECTS_TABLE },
    {
      type: 'edit',
      path: 'db/schema.ts',
      oldText: PROJECTS_TABLE,
      newText: PROJECTS_TABLE.replace('});', "  archivedAt: timestamp('archived_at'),\n});"),
    },
    { type: 'create', path: 'db/0042_archive.sql', content: MIGRATION },
    {
      type: 'agent',
      text: 'The migration is ready. It does **two things**:\n\n- adds `archived_at`, nullable\n- backfills it in batches of 1,000',
    },
  ],
  state: {
    type: 'command',
    command: 'npm run db:migrate -- --to 0042',
    description: 'Apply the new migration to the dev database',
    output: 'Applying 0042_archive.sql\nBackfilled 12,480 rows in 13 batches',
  },
  followUps: [
    'The migration is applied, and **12,480 rows** were backfilled. The list query now uses `projects_active_idx`.',
  ],
};

const CART_MODULE = `const carts = new Map<string, Cart>();

export function getCart(sessionId: string): Cart {
  return carts.get(sessionId) ?? createCart();
}`;

export const CART_AGENT: AgentSpec = {
  agent: 'codex',
  title: 'Cart storage',
  mode: 'Plan',
  conversation: [
    { type: 'user', text: 'Carts disappear after every deploy. Find out why.' },
    { type: 'read', path: 'src/cart.ts', content: CART_MODULE },
    {
      type: 'edit',
      path: 'test/cart.test.ts',
      oldText: 'await addItem(server, item);\nexpect(await readCart(server)).toEqual([item]);',
      newText:
        'await addItem(server, item);\nawait server.restart();\nexpect(await readCart(server)).toEqual([item]);',
    },
    {
      type: 'command',
      command: 'npm test -- cart',
      output:
        'FAIL test/cart.test.ts\n  keeps the cart after a restart\n\nTests: 1 failed, 7 passed',
    },
    {
      type: 'agent',
      text: `Carts live in the server's memory, so a restart empties them:

\`\`\`ts
const carts = new Map<string, Cart>();
\`\`\`

1. I added a test that reproduces it.
2. The fix needs a store that outlives the process.

| Store | Limit | Across devices |
| --- | --- | --- |
| Cookie | [4 KB](https://developer.mozilla.org/docs/Web/HTTP/Guides/Cookies) | No |
| Redis | Memory | Yes |
| Postgres | None | Yes |`,
    },
  ],
  state: {
    type: 'questions',
    questions: [
      {
        header: 'Storage',
        text: 'Where should the cart be stored?',
        options: [{ label: 'Cookie' }, { label: 'Redis' }, { label: 'Postgres' }],
      },
    ],
  },
};

export const TAX_TEST_AGENT: AgentSpec = {
  agent: 'claude-code',
  title: 'Fix flaky tax test',
  mode: 'Edits',
  conversation: [
    { type: 'user', text: 'The tax test fails about one run in ten. Fix the cause.' },
    {
      type: 'command',
      command: 'npm test -- tax --repeat 20',
      output: 'Expected 8.08, received 8.07\n\nTests: 2 failed, 18 passed',
    },
    {
      type: 'agent',
      text: 'The total depends on the order in which line items load, because each one is rounded. I will round once, at the end.',
    },
    {
      type: 'edit',
      path: 'src/tax.ts',
      oldText: 'return sum(items.map((item) => round(item.price * rate)));',
      newText:
        'const subtotal = sum(items.map((item) => item.price));\nreturn round(subtotal * rate);',
    },
  ],
  state: 'working',
};

export const DOCS_AGENT: AgentSpec = {
  agent: 'codex',
  title: 'API reference',
  conversation: [
    { type: 'user', text: 'Document the rate limit headers.' },
    {
      type: 'create',
      path: 'docs/rate-limits.md',
      content: '# Rate limits\n\nEach token may make 600 requests a minute.',
    },
    {
      type: 'agent',
      text: 'I added `docs/rate-limits.md`. It covers:\n\n- `RateLimit-Remaining`\n- `Retry-After` on a 429 response',
    },
  ],
};
