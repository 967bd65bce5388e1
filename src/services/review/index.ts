export * from './decisions';
export { listDecisions } from './log';
export * from './queues';
