import type { Dialog, Question, ToolCall } from '../agentTypes';
import { MenuDialog, type MenuRow } from '../MenuDialog';
import { renderHints, renderRows, wrapIndented } from './codexLayout';

const MIN_PLAN_DESCRIPTION_COLUMN_COUNT = 70;
const MODEL_LABELS = ['GPT-6.3 Astra (current)', 'GPT-6.2 Sol', 'GPT-6.1 Terra'];
const LASTING_APPROVAL = { type: 'approved', isLasting: true } as const;

function createApprovalDialog(text: string, grantLabel: string, grantHotkey: string): Dialog {
  return new MenuDialog({
    rows: [
      { label: 'Yes, proceed (y)', hotkeys: 'y', outcome: { type: 'approved' } },
      { label: `${grantLabel} (${grantHotkey})`, hotkeys: grantHotkey, outcome: LASTING_APPROVAL },
      {
        label: 'No, and tell Codex what to do differently (esc)',
        hotkeys: 'n',
        outcome: { type: 'denied' },
      },
    ],
    acceptsBursts: true,
    render: (view, columnCount) => [
      '',
      ...wrapIndented(text, columnCount),
      '',
      ...renderRows(view, columnCount),
      '',
      ...wrapIndented('Press enter to confirm or esc to cancel', columnCount),
    ],
  });
}

export function createCommandDialog(command: string, reason?: string): Dialog {
  const paragraphs = [
    'Would you like to run the following command?',
    'Environment: local',
    ...(reason ? [`Reason: ${reason}`] : []),
    `$ ${command}`,
  ];
  const commandPrefix = command.split(/\s/).slice(0, 2).join(' ');
  const grantLabel = `Yes, and don't ask again for commands that start with \`${commandPrefix}\``;
  return createApprovalDialog(paragraphs.join('\n\n'), grantLabel, 'p');
}

export function createEditDialog(absolutePath: string): Dialog {
  const text = `Would you like to make the following edits?\n\nDescription: Apply proposed file edits\nDestination: ${absolutePath}`;
  return createApprovalDialog(text, "Yes, and don't ask again for these files", 'a');
}

export function createToolDialog({
  serverName,
  toolName,
  input,
}: Extract<ToolCall, { type: 'tool' }>): Dialog {
  const parameters = Object.entries(input).map(([key, value]) => `${key}: ${value}`);
  const text = `Field 1/1\nAllow the ${serverName} MCP server to run tool "${toolName}"?\n\n${parameters.join('\n')}`;
  return new MenuDialog({
    rows: [
      { label: 'Allow', description: 'Run the tool and continue', outcome: { type: 'approved' } },
      {
        label: 'Allow for this session',
        description: 'Run the tool and remember this choice for this session',
        outcome: LASTING_APPROVAL,
      },
      {
        label: 'Always allow',
        description: 'Run the tool and remember this choice for future tool calls',
        outcome: LASTING_APPROVAL,
      },
      { label: 'Cancel', description: 'Cancel this tool call', outcome: { type: 'denied' } },
    ],
    acceptsBursts: true,
    render: (view, columnCount) => [
      '',
      ...wrapIndented(text, columnCount),
      '',
      ...renderRows(view, columnCount, '  '),
      ...renderHints(['enter to submit', 'esc to cancel'], ' | ', columnCount),
    ],
  });
}

export function createAsyncQuestionDialog({ text, options }: Question): Dialog {
  const outcome: MenuRow['outcome'] = { type: 'answered', answers: [] };
  return new MenuDialog({
    rows: [
      ...options.map(({ label }) => ({ label, outcome })),
      { label: 'Other', isTextField: true, outcome },
    ],
    cancelOutcome: { type: 'dismissed' },
    keyOutcomes: { ShiftRight: { type: 'dismissed' } },
    doesPasteFocusField: true,
    render: (view, columnCount) => [
      '',
      ...wrapIndented(text, columnCount),
      '',
      ...renderRows(view, columnCount, '  '),
      '',
      ...renderHints(['enter send', '^] skip', 'shift+→ main prompt'], '   ', columnCount),
    ],
  });
}

export function createPlanDialog(): Dialog {
  const approval = { type: 'approved', mode: 'Manual' } as const;
  return new MenuDialog({
    rows: [
      {
        label: 'Yes, implement this plan',
        description: 'Switch to Default and start coding',
        outcome: approval,
      },
      {
        label: 'Yes, clear context and implement',
        description: 'Fresh thread with this plan',
        outcome: approval,
      },
      {
        label: 'No, stay in Plan mode',
        description: 'Continue planning with the model',
        outcome: { type: 'denied' },
      },
    ],
    acceptsBursts: true,
    render({ rows, cursorIndex }, columnCount) {
      const isNarrow = columnCount < MIN_PLAN_DESCRIPTION_COLUMN_COUNT;
      const visibleRows = isNarrow ? rows.map(({ label }) => ({ label })) : rows;
      return [
        '',
        '  Implement this plan?',
        '',
        ...renderRows({ rows: visibleRows, cursorIndex }, columnCount),
        '',
        '  enter select · esc back',
      ];
    },
  });
}

export function createTrustDialog(directory: string): Dialog {
  const text = `Folder access\n${directory}\n\nTrust this folder? Codex can read, edit, and run files here, subject to your permission settings. Continue only if you trust these files. Your trust decision will be saved.`;
  return new MenuDialog({
    rows: [
      { label: 'Trust and continue', outcome: { type: 'approved' } },
      { label: 'Back to Agent Command Center', hotkeys: '2', outcome: { type: 'denied' } },
    ],
    digitAction: 'move',
    render: (view, columnCount) => [
      '',
      ...wrapIndented(text, columnCount),
      '',
      ...renderRows(view, columnCount),
      '',
      '  enter continue · esc back · ^c quit',
    ],
  });
}

export function createModelMenu(): Dialog {
  return new MenuDialog({
    rows: MODEL_LABELS.map((label) => ({ label, outcome: { type: 'dismissed' } })),
    cancelOutcome: { type: 'dismissed' },
    render: (view, columnCount) => [
      '',
      '  Select Model and Effort',
      '',
      ...renderRows(view, columnCount),
      '',
      '  enter select · esc back',
    ],
  });
}
