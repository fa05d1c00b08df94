import './shared/setup';

export * from './account';
export * from './messages';
export * from './profile';
export * from './safety';
export * from './search';
export * from './site';
export * from './trades';
