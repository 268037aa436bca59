import {
  CLEAR_SCREEN,
  ENTER_AGENT_MODES,
  formatFrame,
  SPINNER_INTERVAL_MS,
} from '../agents/formatFrame';
import type { FakeHostChannel, FakeProcess } from '../fakes/FakeSshHost';
import { DESKTOP_SIZE, type DemoPane } from './DemoPane';

const SHOW_CURSOR = '\x1b[?25h';

/**
 * Shows `pane` in a terminal, at that terminal's size until the returned process is closed.
 * `channel.exit` receives `closedExitCode` if the pane closes.
 */
export function attachPane(
  pane: DemoPane,
  channel: Pick<FakeHostChannel, 'size' | 'exit'> & { write(text: string): void },
  closedExitCode = 0,
): Required<FakeProcess> {
  let isAttached = true;
  let isSpinnerScheduled = false;
  let drawnFrame = '';

  function draw(): void {
    if (!isAttached) return;
    const rows = pane.render();
    const hasCursor = !pane.agent && pane.scrollOffset === 0;
    const frame =
      ENTER_AGENT_MODES +
      formatFrame(rows.slice(0, rows.length - pane.scrollOffset)) +
      (hasCursor ? SHOW_CURSOR : '');
    if (frame !== drawnFrame) channel.write(frame);
    drawnFrame = frame;
    if (isSpinnerScheduled || pane.agent?.state.turnStartedAt === undefined) return;
    isSpinnerScheduled = true;
    pane.host.scheduler.schedule(() => {
      isSpinnerScheduled = false;
      draw();
    }, SPINNER_INTERVAL_MS);
  }

  function resize(size = DESKTOP_SIZE): void {
    drawnFrame = '';
    pane.resize(size);
  }

  const disposers = [
    pane.changeListeners.add(draw),
    pane.closeListeners.add(() => channel.exit(closedExitCode)),
  ];
  channel.write(CLEAR_SCREEN);
  resize(channel.size);
  return {
    onInput: (text) => pane.write(text),
    onResize: resize,
    onClose() {
      isAttached = false;
      disposers.forEach((dispose) => dispose());
      pane.scrollOffset = 0;
      resize();
    },
  };
}
