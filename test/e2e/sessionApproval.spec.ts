import { startScriptedAgent } from '../../dev/agents/startScriptedAgent';
import { describeApprovalChecks } from './support/describeApprovalChecks';

describeApprovalChecks('tmux', {
  locationLabel: 'api:migrations',
  startAgent: (sshd, options) =>
    startScriptedAgent(sshd, { ...options, sessionName: 'api', windowName: 'migrations' }),
});
