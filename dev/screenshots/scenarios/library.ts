import type { Scenarios } from '../scenario';

export default {} satisfies Scenarios;
