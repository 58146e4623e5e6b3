const { fork } = require('node:child_process');

module.exports = async function startStack() {
  const stack = fork(require.resolve('../../dev/stack/serve.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.stackProcess = stack;
  process.env.PREVIEW_ORIGIN = await new Promise((resolve, reject) => {
    stack.once('message', resolve);
    stack.once('exit', (code) => reject(new Error(`The stack exited with code ${code}.`)));
  });
};
