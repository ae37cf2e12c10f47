import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { heldBackIds } from '../../../../core/mocks/mock';
import type { CoachRequest } from '../../../../core/wire/coach';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { EmptyState, ErrorState, NeedsConnection } from '../../../components/EmptyState';
import { Bone, Skeleton } from '../../../components/Skeleton';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useStudyDay } from '../../../hooks/useStudyDay';
import { conversationQuery } from '../../../store/coach';
import { useOnline } from '../../../store/connection';
import { queryClient } from '../../../store/queryClient';
import { size, useTheme } from '../../../theme';
import { CoachBubble, LearnerBubble } from './Bubble';
import { DeleteDialog } from './DeleteDialog';
import { Message } from './Message';
import { Quiz } from './Quiz';
import { ScrollHere } from './ScrollHere';
import { Suggestions } from './Suggestions';
import type { Asking } from './useAsking';

function Pending({ request }: { request: CoachRequest }) {
  const { t } = useTranslation();
  return (
    <Stack gap="md">
      <ScrollHere />
      <Row justify="flex-end">
        <LearnerBubble words={request} />
      </Row>
      <Row role="status">
        <CoachBubble>
          <Row gap="sm">
            <ActivityIndicator aria-hidden color={useTheme().colors.secondary} />
            <Text color="secondary">{t('coach.thinking')}</Text>
          </Row>
        </CoachBubble>
      </Row>
    </Stack>
  );
}

const Loading = () => (
  <Skeleton>
    <Row justify="flex-end">
      <Bone width="55%" height={size.control} />
    </Row>
    <Bone width="85%" height={3 * size.control} />
  </Skeleton>
);

/** `links` are chips that lead out of the chat. They follow the suggestions. */
export function Conversation({ asking, links }: { asking: Asking; links: ReactNode }) {
  const { t } = useTranslation();
  const { track, ledger } = useStudyDay();
  const online = useOnline();
  const enabled = useIsFocused() && online;
  const history = useInfiniteQuery({ ...conversationQuery(), enabled }, queryClient);
  const [deletingId, setDeletingId] = useState<string>();
  /** The message that was at the top when earlier ones were asked for. */
  const [placeId, setPlaceId] = useState<string>();

  const { pending, failure } = asking;
  const messages = [...(history.data?.pages ?? [])].reverse().flatMap(page => page.messages);
  const latest = messages.at(-1);
  const heldBack = heldBackIds(ledger);
  const suggestions = (
    <Suggestions latest={latest} asking={asking}>
      {links}
    </Suggestions>
  );

  if (!latest && !pending && !failure) {
    if (!online) return <NeedsConnection title={t('coach.offline')} />;
    if (history.isError)
      return <ErrorState message={history.error.message} onRetry={() => history.refetch()} />;
    if (history.isPending) return <Loading />;
    return (
      <EmptyState
        drawing="chat"
        title={t('coach.welcome.title')}
        message={t('coach.welcome.message', { track })}
      >
        {suggestions}
      </EmptyState>
    );
  }

  return (
    <>
      {history.hasNextPage && (
        <Button
          small
          variant="quiet"
          label={t('coach.earlier')}
          busy={history.isFetchingNextPage}
          onPress={() => history.fetchNextPage().then(() => setPlaceId(messages[0]?.id))}
        />
      )}
      {history.isFetchNextPageError && <Callout tone="danger" message={history.error.message} />}
      <Stack gap="md" role="list" aria-label={t('coach.conversation')}>
        {messages.map(message => (
          <Stack key={message.id} gap="md" role="listitem">
            {(message === latest || message.id === placeId) && <ScrollHere />}
            <Message
              message={message}
              heldBack={heldBack.has(message.explainedId ?? '')}
              onDelete={() => setDeletingId(message.id)}
            />
            {message.role === 'assistant' && !!message.questionId && (
              <Quiz
                messageId={message.id}
                questionId={message.questionId}
                isLatest={message === latest}
                onAsk={asking.explain}
              />
            )}
          </Stack>
        ))}
      </Stack>
      {pending && <Pending request={pending} />}
      {failure && (
        <Stack>
          <ScrollHere />
          <Callout
            tone="warning"
            message={failure.message}
            action={{ label: t('common.retry'), onPress: failure.retry }}
          />
        </Stack>
      )}
      {!online && !failure && <Callout message={t('coach.offline')} />}
      {online && !pending && suggestions}
      {!!deletingId && (
        <DeleteDialog messageId={deletingId} onClose={() => setDeletingId(undefined)} />
      )}
    </>
  );
}
