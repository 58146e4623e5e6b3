export interface PollResults {
  voteCount: number;
  /** Each is rounded on its own, so that equal counts show equal percentages. */
  percents: number[];
  /** The options with the most votes: several in a tie, none without votes. */
  leadingIndexes: number[];
}

export function computePollResults(voteCounts: readonly number[]): PollResults {
  const voteCount = voteCounts.reduce((sum, count) => sum + count, 0);
  const leadingCount = Math.max(1, ...voteCounts);
  return {
    voteCount,
    percents: voteCounts.map((count) => Math.round((100 * count) / Math.max(1, voteCount))),
    leadingIndexes: voteCounts.flatMap((count, index) => (count === leadingCount ? [index] : [])),
  };
}
