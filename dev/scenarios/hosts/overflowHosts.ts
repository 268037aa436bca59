import type { AgentSpec, ConversationStep, LocatedPaneSpec } from '../../demo/demoTypes';
import type { ScenarioHost } from '../Scenario';
import { ARCHIVE_AGENT, DOCS_AGENT, TAX_TEST_AGENT } from './workstationAgents';

const PANE_COUNT = 200;
const PANES_PER_WINDOW = 4;
const PANES_PER_SESSION = 20;
const HOST_COUNT = 12;
const TURN_COUNT = 150;
const COMMAND_LINE_COUNT = 60;

// Each of these names has the maximum length of 40 characters.
export const LONG_KEY_NAME = 'Deployment key for the staging cluster 1';
const LONG_HOST_NAME = 'Continuous integration runner, Frankfurt';
const LONG_TITLE = 'Migrate the billing service to version 3';
const LONG_SESSION_NAME = 'billing-service-migration-to-version-3-0';
const LONG_WINDOW_NAME = 'reconcile-invoices-against-the-ledger-01';
const LONG_DIRECTORY = '~/projects/platform/services/billing/packages/invoice-reconciliation';

function createLongConversation(): ConversationStep[] {
  return Array.from({ length: TURN_COUNT }, (_, index): ConversationStep[] => [
    { type: 'user', text: `Reconcile batch ${index + 1}.` },
    {
      type: 'command',
      command: `npm run reconcile -- --batch ${index + 1}`,
      output: 'invoice matches its ledger entry\n'.repeat(40),
    },
    { type: 'agent', text: `Batch ${index + 1} is reconciled: **40 invoices** match.` },
  ]).flat();
}

function createLongCommand(): string {
  return Array.from(
    { length: COMMAND_LINE_COUNT },
    (_, index) => `psql "$BILLING_DATABASE_URL" --file migrations/${index + 1}_invoices.sql`,
  ).join(' && \\\n');
}

function createBlockedAgents(): AgentSpec[] {
  const options = [
    'Write off the difference and record it in the ledger as a rounding adjustment',
    'Issue a corrected invoice and send it to the customer with the next statement',
    'Leave the invoice open and add it to the report for a manual review',
  ];
  return [
    {
      agent: 'claude-code',
      title: LONG_TITLE,
      conversation: createLongConversation(),
      state: {
        type: 'command',
        command: createLongCommand(),
        description: 'Apply every migration',
        optionCount: 4,
      },
    },
    {
      agent: 'codex',
      title: 'Invoice differences',
      conversation: [{ type: 'user', text: 'Resolve the invoices that do not match.' }],
      state: {
        type: 'questions',
        questions: [
          {
            header: 'Differences',
            text: 'Some invoices differ from the ledger by less than one cent, because the old service rounded each line and the new one rounds the total. What should happen to them?',
            options: options.map((label) => ({ label })),
          },
        ],
      },
    },
  ];
}

function createPanes(): LocatedPaneSpec[] {
  const blockedPanes = createBlockedAgents().map((agent): LocatedPaneSpec => ({
    multiplexer: 'tmux',
    location: [LONG_SESSION_NAME, LONG_WINDOW_NAME],
    directory: LONG_DIRECTORY,
    agent,
  }));
  const agents = [TAX_TEST_AGENT, DOCS_AGENT, { ...ARCHIVE_AGENT, state: 'idle' } as const];
  const otherPanes = Array.from(
    { length: PANE_COUNT - blockedPanes.length },
    (_, index): LocatedPaneSpec => ({
      multiplexer: 'tmux',
      location: [
        `worker-${Math.floor(index / PANES_PER_SESSION)}`,
        `shard-${Math.floor(index / PANES_PER_WINDOW)}`,
      ],
      directory: LONG_DIRECTORY,
      agent: agents[index % PANES_PER_SESSION],
    }),
  );
  return [...blockedPanes, ...otherPanes];
}

export function createOverflowHosts(): ScenarioHost[] {
  return Array.from({ length: HOST_COUNT }, (_, index) => ({
    name: index === 0 ? LONG_HOST_NAME : `Runner ${index}`,
    hostname: `runner-${index}.continuous-integration.eu-central.example.net`,
    port: 22022,
    username: 'deployment-automation',
    multiplexers: ['tmux'],
    lastConnectedMinutesAgo: 10 ** (index % 6),
    panes: index === 0 ? createPanes() : [],
  }));
}
