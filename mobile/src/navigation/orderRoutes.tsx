import { Stack } from './Stack';

export const orderRoutes = <Stack.Group>{null}</Stack.Group>;

/** Runs inside the tabs for as long as someone is signed in. */
export function useOrderStartup() {}
