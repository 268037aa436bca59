import type { AgentMode } from '../../../src/types/agent';
import type { Dialog, DialogOutcome, ToolCall } from '../agentTypes';
import { formatNumberedDiff } from '../fileChanges';
import { MenuDialog, type MenuRow, type MenuView } from '../MenuDialog';
import { getBaseName, stripMarkdown, wrapText } from '../textLayout';

const AUTO_MODE_LABEL = 'Yes, and switch to auto mode · auto mode handles these prompts for you';
const EDITS_MODE_LABEL =
  'Yes, and switch to accept edits (auto-approve file edits and common file commands) for this session (shift+tab)';
const MODEL_LABELS = ['Default (recommended) ✔', 'Opus', 'Sonnet', 'Haiku'];

function renderRows({ rows, cursorIndex }: MenuView, columnCount: number, margin: string) {
  return rows.flatMap(({ label, description }, index) => {
    const prefix = `${margin}${index === cursorIndex ? '❯' : ' '} ${index + 1}. `;
    return wrapText(description ? `${label}\n${description}` : label, columnCount, prefix);
  });
}

function createGrantRow(label: string, mode?: AgentMode): MenuRow {
  return { label, outcome: { type: 'approved', isLasting: true, ...(mode && { mode }) } };
}

interface PermissionLayout {
  heading: string;
  subtitle?: string;
  body: string;
  question: string;
  grantRows: MenuRow[];
}

function getPermissionLayout(call: ToolCall): PermissionLayout {
  const question = 'Do you want to proceed?';
  switch (call.type) {
    case 'command': {
      const commandPrefix = call.command.split(/\s/).slice(0, 2).join(' ');
      const grantRows = [
        createGrantRow(`Yes, and don’t ask again for: ${commandPrefix}`),
        createGrantRow(AUTO_MODE_LABEL, 'Auto'),
      ].slice(0, (call.optionCount ?? 3) - 2);
      return {
        heading: 'Bash command',
        subtitle: call.description,
        body: call.command,
        question,
        grantRows,
      };
    }
    case 'edit':
      return {
        heading: 'Edit file',
        subtitle: call.path,
        body: formatNumberedDiff(call).join('\n'),
        question: `Do you want to make this edit to ${getBaseName(call.path)}?`,
        grantRows: [createGrantRow(EDITS_MODE_LABEL, 'Edits')],
      };
    case 'create':
      return {
        heading: 'Create file',
        subtitle: call.path,
        body: call.content,
        question: `Do you want to create ${getBaseName(call.path)}?`,
        grantRows: [createGrantRow(EDITS_MODE_LABEL, 'Edits')],
      };
    case 'read': {
      const directory = call.path.slice(0, call.path.lastIndexOf('/'));
      const grantRows = [
        createGrantRow(`Yes, allow reading from ${directory} during this session`),
      ];
      return { heading: 'Read file', body: `Read(${call.path})`, question, grantRows };
    }
    // No recording of this dialog exists, so it follows the layout of the others.
    case 'tool': {
      const name = `${call.serverName} - ${call.toolName}`;
      const parameters = Object.entries(call.input).map(([key, value]) => `${key}: "${value}"`);
      const grantRows = [createGrantRow(`Yes, and don’t ask again for ${name} commands`)];
      return {
        heading: 'Tool use',
        body: `${name}(${parameters.join(', ')}) (MCP)`,
        question,
        grantRows,
      };
    }
  }
}

export function createPermissionDialog(call: ToolCall): Dialog {
  const { heading, subtitle, body, question, grantRows } = getPermissionLayout(call);
  const isFileChange = call.type === 'edit' || call.type === 'create';
  return new MenuDialog({
    rows: [
      {
        label: 'Yes',
        amendLabel: 'Yes, and tell Claude what to do next',
        outcome: { type: 'approved' },
      },
      ...grantRows,
      {
        label: 'No',
        amendLabel: 'No, and tell Claude what to do differently',
        outcome: { type: 'denied' },
      },
    ],
    keyOutcomes: isFileChange ? { ShiftTab: grantRows[0]?.outcome } : {},
    render(view, columnCount) {
      const wrapIndented = (text: string, margin = ' ') =>
        wrapText(text, columnCount - 1, margin, margin);
      const hasMargin = call.type === 'command' && wrapIndented(body).length > 1;
      return [
        '',
        '─'.repeat(columnCount),
        ` ${heading}`,
        ...(subtitle ? wrapIndented(subtitle) : []),
        '╌'.repeat(columnCount),
        ...wrapIndented(body, hasMargin ? ' │ ' : ' '),
        '╌'.repeat(columnCount),
        ...(call.type === 'command' ? [' This command requires approval', ''] : []),
        ...wrapIndented(question),
        ...renderRows(view, columnCount - 1, ' '),
        '',
        view.isAmending ? ' Esc to cancel' : ' Esc to cancel · Tab to amend',
      ];
    },
  });
}

export function createPlanDialog(plan: string): Dialog {
  const autoModeOutcome: DialogOutcome = { type: 'approved', mode: 'Auto' };
  return new MenuDialog({
    rows: [
      { label: 'Yes, and use auto mode', outcome: autoModeOutcome },
      { label: 'Yes, manually approve edits', outcome: { type: 'approved', mode: 'Manual' } },
      {
        label: 'Tell Claude what to change',
        description: 'shift+tab to approve with this feedback',
        isTextField: true,
        outcome: { type: 'denied' },
      },
    ],
    keyOutcomes: { ShiftTab: autoModeOutcome },
    render: (view, columnCount) => [
      '',
      `  ${'╌'.repeat(columnCount - 4)}`,
      ...wrapText(stripMarkdown(plan), columnCount - 2, '   '),
      `  ${'╌'.repeat(columnCount - 4)}`,
      '',
      `  ${'─'.repeat(columnCount - 4)}`,
      ...wrapText(
        'Claude has written up a plan and is ready to execute. Would you like to proceed?',
        columnCount - 2,
        '   ',
      ),
      '',
      ...renderRows(view, columnCount - 2, '   '),
      '',
      ...wrapText('ctrl+g to edit in Vim · ~/.claude/plans/plan.md', columnCount - 2, '   '),
    ],
  });
}

export function createTrustDialog(directory: string): Dialog {
  const text = `Accessing workspace:\n\n${directory}\n\nQuick safety check: Is this a project you created or one you trust? If not, review what is in this folder first.\n\nSecurity guide\n`;
  return new MenuDialog({
    rows: [
      { label: 'No, exit', outcome: { type: 'denied' } },
      { label: 'Yes, I trust this folder', outcome: { type: 'approved' } },
    ],
    digitAction: 'ignore',
    render: ({ rows, cursorIndex }, columnCount) => [
      '',
      '─'.repeat(columnCount),
      ...wrapText(text, columnCount - 1, ' '),
      ...rows.map(({ label }, index) => ` ${index === cursorIndex ? '❯' : ' '} ${label}`),
      '',
      ' Enter to confirm · Esc to cancel',
    ],
  });
}

export function createModelMenu(): Dialog {
  return new MenuDialog({
    rows: MODEL_LABELS.map((label) => ({ label, outcome: { type: 'dismissed' } })),
    cancelOutcome: { type: 'dismissed' },
    render: (view, columnCount) => [
      '▔'.repeat(columnCount),
      ...wrapText('Select model\nSwitch between Claude models.\n', columnCount, '   '),
      ...renderRows(view, columnCount, '   '),
      '',
      ...wrapText('Enter to set as default · Esc to cancel', columnCount, '   '),
    ],
  });
}
