/** Serves a temporary preview stack to the parent process, until that disconnects. */
import { runCommand } from '../scripts/python';
import { startPreviewStack } from './startPreviewStack';

runCommand(async () => {
  const stack = await startPreviewStack();
  process.once('disconnect', () => stack.stop().then(() => process.exit(0)));
  process.send?.(stack.origin);
});
