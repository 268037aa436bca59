import type { ScenarioHost } from '../Scenario';
import { createTmuxPanes } from './createTmuxPanes';

const PIPELINE_PANES = createTmuxPanes('pipeline', {
  cache: {
    agent: 'claude-code',
    title: 'Cache dependencies',
    conversation: [
      { type: 'user', text: 'Every build installs from scratch. Cache the dependencies.' },
      {
        type: 'agent',
        text: 'The cache key holds the commit hash, so it never matches. It should follow the lockfile.',
      },
    ],
    state: {
      type: 'edit',
      path: 'ci/build.yml',
      oldText: 'cache:\n  key: deps-$COMMIT_SHA\n  paths: [node_modules]',
      newText: 'cache:\n  key:\n    files: [package-lock.json]\n  paths: [node_modules]',
    },
    followUps: [
      'The key now follows `package-lock.json`. A cached install takes **9 s** instead of 2 min.',
    ],
  },
  matrix: {
    agent: 'claude-code',
    title: 'Test matrix',
    conversation: [{ type: 'user', text: 'Set up a test matrix. Ask me what you need.' }],
    state: {
      type: 'questions',
      questions: [
        {
          header: 'Trigger',
          text: 'When should the full matrix run?',
          options: [
            { label: 'Every push', description: 'Earliest warning, about 14 minutes a run' },
            { label: 'Nightly', description: 'Pushes test only the newest version' },
          ],
        },
        {
          header: 'Systems',
          text: 'Which systems should it cover?',
          isMultiSelect: true,
          options: [{ label: 'Linux' }, { label: 'macOS' }, { label: 'Windows' }],
        },
      ],
    },
  },
  signing: {
    agent: 'claude-code',
    title: 'Sign releases',
    mode: 'Plan',
    conversation: [{ type: 'user', text: 'Plan how to sign our release archives.' }],
    state: {
      type: 'plan',
      plan: '# Sign release archives\n\n1. Write `SHA256SUMS` in the package job\n2. Sign it with the release key\n3. Verify the signature before publishing',
    },
  },
});

const RELEASE_PANES = createTmuxPanes('release', {
  images: {
    agent: 'codex',
    title: 'Free disk space',
    conversation: [
      { type: 'user', text: 'The runner is out of disk space.' },
      {
        type: 'command',
        command: 'docker system df',
        output: 'TYPE    TOTAL  SIZE    RECLAIMABLE\nImages  212    86.4GB  79.1GB',
      },
      { type: 'agent', text: 'Unused images take **79 GB**.' },
    ],
    state: {
      type: 'command',
      command: 'docker image prune --all --filter until=168h',
      description: 'Remove images that no build has used for a week?',
      output: 'Total reclaimed space: 71.8GB',
    },
  },
  tracker: {
    agent: 'codex',
    title: 'Report slow job',
    conversation: [{ type: 'user', text: 'File a ticket about the slow lint job.' }],
    state: {
      type: 'tool',
      serverName: 'tracker',
      toolName: 'create_ticket',
      input: { title: 'Lint takes 6 minutes' },
      output: 'Created ticket 318',
    },
  },
  notes: {
    agent: 'codex',
    title: 'Release notes',
    conversation: [{ type: 'user', text: 'Draft the notes for the next release.' }],
    state: {
      type: 'asyncQuestion',
      question: {
        header: 'Version',
        text: 'Which version should this release be?',
        options: [{ label: '2.4.1' }, { label: '2.5.0' }, { label: '3.0.0' }],
      },
    },
  },
});

export const BUILD_BOX: ScenarioHost = {
  name: 'Build box',
  hostname: 'build.example.net',
  port: 2222,
  username: 'ci',
  multiplexers: ['tmux'],
  lastConnectedMinutesAgo: 180,
  panes: [
    ...PIPELINE_PANES,
    ...RELEASE_PANES,
    {
      multiplexer: 'tmux',
      location: ['release', 'shell'],
      directory: '~/release',
      shellHistory: ['git log --oneline'],
    },
  ],
};
