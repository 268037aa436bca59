import type { ScenarioHost } from '../Scenario';
import { createTmuxPanes } from './createTmuxPanes';

const BACKUP_PANES = createTmuxPanes('backups', {
  timer: {
    agent: 'claude-code',
    title: 'Nightly backup',
    conversation: [{ type: 'user', text: 'Run the backup every night at three.' }],
    state: {
      type: 'create',
      path: 'systemd/backup.timer',
      content: '[Timer]\nOnCalendar=*-*-* 03:00\nPersistent=true',
    },
  },
  retention: {
    agent: 'claude-code',
    title: 'Prune snapshots',
    conversation: [{ type: 'user', text: 'The backup disk is filling up.' }],
    state: {
      type: 'questions',
      questions: [
        {
          header: 'Retention',
          text: 'How long should snapshots be kept?',
          options: [
            { label: '30 days', description: 'Frees about 410 GB' },
            { label: '90 days', description: 'Frees about 160 GB' },
          ],
        },
      ],
    },
  },
  restore: { agent: 'claude-code', title: 'Restore drill', state: { type: 'trust' } },
});

const SENSOR_PANES = createTmuxPanes('sensors', {
  alerts: {
    agent: 'codex',
    title: 'Humidity alerts',
    mode: 'Plan',
    conversation: [{ type: 'user', text: 'Plan an alert for high humidity in the basement.' }],
    state: {
      type: 'plan',
      plan: '# Humidity alerts\n\n1. Average the readings over 15 minutes\n2. Alert above 65%\n3. Clear the alert below 60%',
    },
  },
  polling: {
    agent: 'codex',
    title: 'Save battery',
    conversation: [{ type: 'user', text: 'The outdoor sensor drains its battery in a week.' }],
    state: {
      type: 'edit',
      path: 'config.toml',
      oldText: 'poll_seconds = 5',
      newText: 'poll_seconds = 120',
    },
  },
  firmware: { agent: 'codex', title: 'Firmware update', state: { type: 'trust' } },
});

export const HOME_LAB: ScenarioHost = {
  name: 'Home lab',
  hostname: 'lab.local',
  username: 'pi',
  password: 'demo-password',
  multiplexers: ['tmux'],
  panes: [...BACKUP_PANES, ...SENSOR_PANES],
};
