import { ACCOUNT_TABLES } from './accounts';
import { LISTING_TABLES } from './listings';
import { MONEY_TABLES } from './money';
import { ORDER_TABLES } from './orders';

export const MARKETPLACE_SCHEMA = [ACCOUNT_TABLES, LISTING_TABLES, ORDER_TABLES, MONEY_TABLES].join('\n\n');
