const { once } = require('node:events');

module.exports = async function stopStack() {
  globalThis.stackProcess.disconnect();
  await once(globalThis.stackProcess, 'exit');
};
