import { createContext, useContext, useMemo } from 'react';
import type { StudyDay } from '../../core/study/studyDay';
import { useLearner } from '../store/learner';
import { useLedger } from './useLedger';

type TrackCourse = Pick<StudyDay, 'track' | 'catalog'>;

export const CourseContext = createContext<TrackCourse | null>(null);

/** The learner's track and its course. Unlike `useStudyDay`, it does not redraw on each answer. */
export function useCourse(): TrackCourse {
  const course = useContext(CourseContext);
  if (!course) throw new Error('This screen belongs inside CourseGate');
  return course;
}

export function useStudyDay(): StudyDay {
  const course = useCourse();
  const ledger = useLedger();
  const today = useLearner(state => state.today);
  return useMemo(() => ({ ...course, ledger, today }), [course, ledger, today]);
}
