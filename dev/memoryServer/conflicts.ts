/** The counterpart of server/sync/conflicts.py. */

export interface WriteTimestamp {
  serverTime: number;
  deviceId: string;
  deviceTime: number;
}

/** The latest write of each device to one field, the winner last. */
export type History = WriteTimestamp[];

function isLater(left: WriteTimestamp, right: WriteTimestamp): boolean {
  return left.serverTime === right.serverTime
    ? left.deviceId > right.deviceId
    : left.serverTime > right.serverTime;
}

/** Adds `timestamp` to `history`, and returns whether its write is the winner. */
export function recordWrite(history: History, timestamp: WriteTimestamp): boolean {
  const winner = history.at(-1);
  const own = history.find(({ deviceId }) => deviceId === timestamp.deviceId);
  if (own && timestamp.deviceTime <= own.deviceTime) {
    return own === winner && timestamp.deviceTime === own.deviceTime;
  }
  const isWinner = !winner || own === winner || isLater(timestamp, winner);
  if (own) {
    history.splice(history.indexOf(own), 1);
  }
  history.splice(isWinner ? history.length : 0, 0, timestamp);
  return isWinner;
}
