import type { DataProvider } from 'react-admin';
import { call } from './api';

const notOffered = () => Promise.reject(new Error('The admin API has no such call'));

export const dataProvider: DataProvider = {
  getList: (resource, { filter, sort, pagination }) =>
    call(resource, { params: { ...filter, ...pagination, sort: sort?.field, order: sort?.order } }),
  getOne: async (resource, { id }) => ({
    data: await call(`${resource}/${encodeURIComponent(id)}`),
  }),
  update: async (resource, { id, data }) => ({
    data: await call(`${resource}/${id}`, { method: 'put', data }),
  }),
  // Items are saved by the editor's own form, and retired but never deleted.
  create: notOffered,
  delete: notOffered,
  deleteMany: notOffered,
  updateMany: notOffered,
  getMany: notOffered,
  getManyReference: notOffered,
};
