import { installFakeHerdr } from '../../dev/herdr/installFakeHerdr';
import { startHerdrAgent } from '../../dev/herdr/startHerdrAgent';
import { describeApprovalChecks } from './support/describeApprovalChecks';

describeApprovalChecks('herdr', {
  locationLabel: 'shop › migrations',
  async startAgent(sshd, options) {
    const { defaultSession } = await installFakeHerdr(sshd);
    const location = { workspaceLabel: 'shop', tabLabel: 'migrations' };
    return startHerdrAgent(sshd, defaultSession, { ...options, ...location });
  },
});
