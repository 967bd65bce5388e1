export * from './commands';
export * from './disputes';
export * from './timers';
