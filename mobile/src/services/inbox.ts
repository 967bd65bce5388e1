import { api } from './api';

export const inbox = {
    list: (cursor?: string) => api('GET /notifications', { query: { cursor } }),
    summary: () => api('GET /notifications/summary'),
    markReadFrom: (id: string) => api('POST /notifications/:id/read', { params: { id } })
};
