import type { ScenarioHost } from '../Scenario';
import { ARCHIVE_AGENT, CART_AGENT, DOCS_AGENT, TAX_TEST_AGENT } from './workstationAgents';

export const WORKSTATION: ScenarioHost = {
  name: 'Workstation',
  hostname: 'studio.local',
  username: 'dev',
  multiplexers: ['herdr', 'tmux'],
  lastConnectedMinutesAgo: 12,
  panes: [
    {
      multiplexer: 'tmux',
      location: ['api', 'migrations'],
      directory: '~/api',
      agent: ARCHIVE_AGENT,
    },
    {
      multiplexer: 'tmux',
      location: ['api', 'migrations'],
      directory: '~/api',
      label: 'tests',
      shellHistory: ['git status -sb', 'npm test'],
    },
    { multiplexer: 'tmux', location: ['api', 'docs'], directory: '~/api', agent: DOCS_AGENT },
    {
      multiplexer: 'herdr',
      location: ['storefront', 'checkout'],
      directory: '~/storefront',
      agent: CART_AGENT,
    },
    {
      multiplexer: 'herdr',
      location: ['storefront', 'checkout'],
      directory: '~/storefront',
      agent: TAX_TEST_AGENT,
    },
    {
      multiplexer: 'herdr',
      location: ['storefront', 'checkout'],
      directory: '~/storefront',
      label: 'dev server',
      shellHistory: ['npm run dev'],
    },
  ],
};
