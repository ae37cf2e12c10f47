import * as z from 'zod';
import { idSchema } from '../../core/wire/fields';
import {
  mockRequestSchema,
  mockSubmissionSchema,
  scoredMockSchema,
  startedMockSchema,
} from '../../core/wire/mocks';
import type { Routes } from '../http/routes';
import { startLearnerMock, submitLearnerMock } from './mocks';

export const mockRoutes: Routes = (app, services) => {
  app.post(
    '/mocks',
    {
      schema: {
        summary: 'Start a mock, or get the open one of that kind; 402 past the quota',
        body: mockRequestSchema,
        response: { 200: startedMockSchema },
      },
    },
    ({ account, body }) => startLearnerMock(services, account.userId, body.kind),
  );

  app.post(
    '/mocks/:id/submit',
    {
      schema: {
        summary: 'Score a mock; a repeat returns the same result',
        params: z.object({ id: idSchema }),
        body: mockSubmissionSchema,
        response: { 200: scoredMockSchema },
      },
    },
    ({ account, params, body }) => submitLearnerMock(services, account.userId, params.id, body),
  );
};
