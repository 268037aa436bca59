import { parsePaneId, qualifyId } from './herdrIds';

test('recovers the session and the pane from a qualified id', () => {
  expect(parsePaneId(qualifyId('my.work-2', 'wA:pZ'))).toEqual({
    sessionName: 'my.work-2',
    localPaneId: 'wA:pZ',
  });
});

test.each(['', 'w1:p1', 'default/', '/w1:p1', 'default/--clear', 'default/w1/p1'])(
  'rejects the pane id "%s", which herdr could resolve to another pane',
  (paneId) => {
    expect(() => parsePaneId(paneId)).toThrow(expect.objectContaining({ code: 'paneNotFound' }));
  },
);
