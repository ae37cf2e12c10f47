import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isRefusal, Refusal } from '../../core/refusal';
import { describeIssues } from '../../core/wire/issues';

export const notFound = () => new Refusal(404, 'not_found', 'There is nothing at this address.');

function asRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  const { validation, statusCode = 500, message } = error;
  if (isRefusal(error)) return error;
  if (validation) {
    const issues = validation.map(issue => ({
      path: issue.instancePath.split('/').filter(Boolean),
      message: issue.message ?? 'Invalid',
    }));
    return new Refusal(400, 'invalid_request', describeIssues(issues));
  }
  if (statusCode === 413)
    return new Refusal(
      413,
      'too_large',
      `A request may hold at most ${request.routeOptions.bodyLimit} bytes.`,
    );
  if (statusCode < 500) return new Refusal(statusCode, 'invalid_request', message);
  request.log.error({ err: error }, 'The request failed');
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Try again shortly.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message } = asRefusal(error, request);
  return reply.status(status).send({ code, message });
}
