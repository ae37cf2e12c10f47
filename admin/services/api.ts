import { useQuery } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { isObject } from 'es-toolkit/compat';
import * as z from 'zod';
import type * as wire from '../../core/wire/admin';
import { sendAsEditor } from './session';

/** The admin ships with its server, so a reply that is JSON at all has the shape that it declares. */
export const call = <Reply>(path: string, request: AxiosRequestConfig = {}) =>
  sendAsEditor(path, request, z.custom<Reply>(isObject));

export const useApi = <Reply>(path: string) =>
  useQuery({ queryKey: ['api', path], queryFn: () => call<Reply>(path) });

/** Failed checks are an answer like any other, and come with their fields. */
export const saveRecord = <Saved>(method: 'post' | 'put', path: string, data: object) =>
  call<Saved | wire.FailedChecks>(path, {
    method,
    data,
    validateStatus: status => status < 300 || status === 422,
  });

export const retireItem = (path: string, version: number) =>
  call<wire.ItemRecord>(`${path}/retire`, { method: 'post', data: { version } });

export const changePlan = (learnerId: string, data: wire.PlanChange) =>
  call<wire.LearnerRecord>(`learners/${learnerId}/plan-changes`, { method: 'post', data });

const upload = (data: ArrayBuffer) => ({
  method: 'post',
  data,
  headers: { 'content-type': 'text/csv' },
});

export const previewSheet = (kind: wire.SheetKind, file: ArrayBuffer) =>
  call<wire.ImportReport>(`sheets/${kind}/preview`, upload(file));

export const importSheet = (kind: wire.SheetKind, file: ArrayBuffer, fingerprint: string) =>
  call<wire.ImportReport>(`sheets/${kind}/import`, { ...upload(file), params: { fingerprint } });

/** Reading the reply as text drops the byte-order mark, which Excel needs. */
export const fetchSheet = async (path: string, params?: object) =>
  `\uFEFF${await sendAsEditor(`sheets/${path}`, { params }, z.string())}`;
