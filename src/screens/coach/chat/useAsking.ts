import { useMutation } from '@tanstack/react-query';
import { compact, isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';
import { createStore } from 'zustand';
import { modeOf, quizSubjectOf } from '../../../../core/coach/intent';
import { weakestDomain } from '../../../../core/coach/quiz';
import type { Question } from '../../../../core/content/schema';
import { isRefusal } from '../../../../core/refusal';
import type { CoachRequest } from '../../../../core/wire/coach';
import { announce } from '../../../hooks/announce';
import { useCourse } from '../../../hooks/useStudyDay';
import { askCoach } from '../../../store/coach';
import { useLearner } from '../../../store/learner';
import { openPaywall } from '../../../store/paywall';
import { queryClient } from '../../../store/queryClient';

interface Outgoing {
  id: string;
  request: CoachRequest;
  /** It came from the input, and goes back there if it fails or needs rewording. */
  typed: boolean;
}

export type Asking = ReturnType<typeof useAsking>;

/** Sends one message at a time. A failed one keeps its id, so sending it again is never charged twice. */
export function useAsking() {
  const { t } = useTranslation();
  const { catalog } = useCourse();
  // A store of its own, so that typing redraws the input and not the conversation.
  const [draft] = useState(() => createStore(() => ''));

  const { mutate, variables, error, isPending } = useMutation(
    {
      mutationFn: ({ id, request }: Outgoing) => askCoach({ ...request, id }),
      onMutate: ({ request }) => draft.setState(text => (text.trim() === request.text ? '' : text)),
      onSuccess({ text, questionId = '', outcome }, { request, typed }) {
        if (typed && outcome === 'not_covered')
          draft.setState(since => since || (request.text ?? ''));
        announce(compact([text.replaceAll('*', ''), catalog.question(questionId)?.stem]).join(' '));
      },
      onError(failure, outgoing): void {
        const { request, typed } = outgoing;
        if (typed) draft.setState(since => compact([request.text, since]).join('\n'));
        if (isRefusal(failure, 'quota_exceeded')) openPaywall('coach', () => mutate(outgoing));
        if (isRefusal(failure, 'pro_required')) openPaywall('studyPlan', () => mutate(outgoing));
      },
    },
    queryClient,
  );

  function send(request: CoachRequest, typed = false): void {
    if (isPending) return;
    const id = error && isEqual(variables.request, request) ? variables.id : newId();
    mutate({ id, request, typed });
  }

  function say(text: string, typed = false): void {
    const mode = modeOf(text);
    const wantsWeakest = mode === 'quiz' && !quizSubjectOf(text);
    const weakest = wantsWeakest ? weakestDomain(useLearner.getState().ledger, catalog) : undefined;
    send({ text, mode, topicId: weakest?.id }, typed);
  }

  function explain({ id: questionId, correctId }: Question, chosenId?: string): void {
    const text = t(chosenId && chosenId !== correctId ? 'coach.ask.miss' : 'coach.ask.explain');
    send({ text, mode: 'explain', questionId, chosenId });
  }

  return {
    draft,
    say,
    explain,
    quiz: (text: string, topicId: string) => send({ text, mode: 'quiz', topicId }),
    pending: isPending ? variables.request : undefined,
    failure: error && { message: error.message, retry: () => mutate(variables) },
  };
}
