import { Stack } from './Stack';

export const reviewRoutes = <Stack.Group>{null}</Stack.Group>;
