export * from './wallets.api';
