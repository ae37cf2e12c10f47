import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import type * as z from 'zod';
import { Refusal, unreachable } from '../../../core/refusal';
import { SECOND } from '../../../core/time/dates';
import { errorSchema } from '../../../core/wire/fields';

export type Send = <Reply>(request: AxiosRequestConfig, reply: z.ZodType<Reply>) => Promise<Reply>;

/** A reply that is not ours, such as a Wi-Fi login page or a proxy's error, counts as no reply. */
function asRefusal(error: unknown): never {
  const response = isAxiosError(error) ? error.response : undefined;
  const { data: refusal } = errorSchema.safeParse(response?.data);
  throw response && refusal
    ? new Refusal(response.status, refusal.code, refusal.message)
    : unreachable();
}

export function createHttpClient(baseURL: string): Send {
  const client = axios.create({ baseURL, timeout: 15 * SECOND });
  axiosRetry(client, { retries: 2, retryDelay: exponentialDelay });
  return async (request, reply) => {
    const response = await client.request(request).catch(asRefusal);
    const checked = reply.safeParse(response.data);
    if (!checked.success) throw unreachable();
    return checked.data;
  };
}
