import { installFakeHerdr } from '../../../dev/herdr/installFakeHerdr';
import { startHerdrAgent } from '../../../dev/herdr/startHerdrAgent';
import { describeMultiplexerContract } from '../multiplexers/describeMultiplexerContract';

describeMultiplexerContract('herdr', async (fixture) => {
  const { defaultSession } = await installFakeHerdr(fixture);
  return {
    startAgent: (agent, { groupName, name }) =>
      startHerdrAgent(fixture, defaultSession, {
        agent,
        workspaceLabel: groupName,
        tabLabel: name,
      }),
    startShell: ({ groupName, name }) =>
      defaultSession.createPane({ workspaceLabel: groupName, tabLabel: name, command: 'exec sh' }),
  };
});
