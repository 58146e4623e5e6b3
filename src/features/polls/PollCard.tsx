import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, Row, Text, Touchable } from '@/components';
import { computePollResults } from '@/domain/clubs/polls';
import { getLocalDate, getLocalTime } from '@/domain/dates';
import { useClubMutation } from '@/features/clubs/useClubMutation';
import { useReaderName } from '@/features/common/useReaderName';
import { useFormat } from '@/i18n/format';
import { useAccount, useApi } from '@/runtime/hooks';
import { useTheme } from '@/theme';

import { NextReadAction } from './NextReadAction';
import { PollOptionRow } from './PollOptionRow';
import { type Poll, usePollUpdates } from './pollQueries';

interface PollCardProps {
  poll: Poll;
  /** Names the poll's club, for a list that mixes several. */
  showsAudience?: boolean;
}

function PollStatus({ poll, showsAudience }: PollCardProps): ReactNode {
  const { t } = useTranslation('polls');
  const format = useFormat();
  const name = useReaderName(poll.author);
  const isOwn = poll.author.id === useAccount().userId;
  const closesAt = new Date(poll.closesAt);
  return (
    <>
      <Row gap="sm" justify="space-between" wrap>
        <Badge
          tone={poll.isClosed ? 'neutral' : 'success'}
          label={t(poll.isClosed ? 'closed' : 'live')}
        />
        <Text variant="small" color="textMuted">
          {poll.isClosed
            ? t('voteCount', { count: computePollResults(poll.voteCounts ?? []).voteCount })
            : t('closes', {
                date: format.formatDate(getLocalDate(closesAt)),
                time: format.formatTime(getLocalTime(closesAt)),
              })}
        </Text>
      </Row>
      {showsAudience && (
        <Text variant="caption" numberOfLines={1}>
          {poll.club?.name ?? (isOwn ? t('ownStandalone') : t('standalone', { name }))}
        </Text>
      )}
    </>
  );
}

/** One line under the options: how to vote, the turnout, or the outcome. */
function PollSummary({ poll }: { poll: Poll }): ReactNode {
  const { t } = useTranslation('polls');

  function getSummary(): string {
    if (poll.voteCounts === null) {
      return t('beforeVoting');
    }
    const { voteCount, percents, leadingIndexes } = computePollResults(poll.voteCounts);
    if (!poll.isClosed) {
      return t('afterVoting', { votes: t('voteCount', { count: voteCount }) });
    }
    if (voteCount === 0) {
      return t('outcome.none');
    }
    const labels = leadingIndexes.map((index) => poll.options[index]?.label).join(', ');
    const values = { labels, percent: Math.max(...percents) };
    return t(leadingIndexes.length > 1 ? 'outcome.tie' : 'outcome.won', values);
  }

  return (
    <Text variant="small" color="textMuted">
      {getSummary()}
    </Text>
  );
}

function PollOptions({ poll }: { poll: Poll }): ReactNode {
  const { t } = useTranslation('polls');
  const api = useApi();
  const vote = useClubMutation((optionId: string) =>
    api.put('/api/v1/polls/{pollId}/vote', { path: { pollId: poll.id }, body: { optionId } }),
  );
  usePollUpdates(poll);
  const results = poll.voteCounts && computePollResults(poll.voteCounts);
  const winnerIndexes = poll.isClosed && results ? results.leadingIndexes : [];
  const winnerNote = t(winnerIndexes.length > 1 ? 'tied' : 'winner');

  // One vote at a time, so that the server receives the last choice last.
  const castVote = (optionId: string) => !vote.isPending && vote.mutate(optionId);

  return (
    <Column gap="sm" role={poll.isClosed ? undefined : 'radiogroup'}>
      {poll.options.map((option, index) => {
        const isOwnVote = option.id === poll.ownOptionId;
        const isWinner = winnerIndexes.includes(index);
        return (
          <PollOptionRow
            key={option.id}
            option={option}
            note={[isWinner && winnerNote, isOwnVote && t('ownVote')].filter(Boolean).join(' · ')}
            percent={results?.percents[index]}
            isHighlighted={poll.isClosed ? isWinner : isOwnVote}
            isPending={vote.isPending && vote.variables === option.id}
            onPress={poll.isClosed ? undefined : () => castVote(option.id)}
          />
        );
      })}
    </Column>
  );
}

/** The whole poll, live. */
export function PollCard({ poll, showsAudience }: PollCardProps): ReactNode {
  return (
    <Card>
      <PollStatus poll={poll} showsAudience={showsAudience} />
      <Text variant="title" role="heading">
        {poll.question}
      </Text>
      <PollOptions poll={poll} />
      <PollSummary poll={poll} />
      <NextReadAction poll={poll} />
    </Card>
  );
}

/** A poll in a list. An open one takes votes in place, and a closed one shows its outcome. */
export function PollListCard({ poll, showsAudience }: PollCardProps): ReactNode {
  const { t } = useTranslation('polls');
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Card>
      <Touchable
        aria-label={t('open', { question: poll.question })}
        onPress={() => navigation.navigate('Poll', { pollId: poll.id })}
      >
        <Column gap="sm">
          <PollStatus poll={poll} showsAudience={showsAudience} />
          <Row gap="sm">
            <Column fill gap="xs">
              <Text variant={poll.isClosed ? 'bodyStrong' : 'title'}>{poll.question}</Text>
              {poll.isClosed && <PollSummary poll={poll} />}
            </Column>
            <ChevronRight size={18} color={colors.textMuted} />
          </Row>
        </Column>
      </Touchable>
      {poll.isClosed ? (
        poll.nextReadId === null && <NextReadAction poll={poll} />
      ) : (
        <>
          <PollOptions key={poll.id} poll={poll} />
          <PollSummary poll={poll} />
        </>
      )}
    </Card>
  );
}
