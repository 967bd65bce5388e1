import { Stack } from './Stack';

export const sellingRoutes = <Stack.Group>{null}</Stack.Group>;
