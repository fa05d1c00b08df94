import 'tsx/cjs';

export { default } from '../client/app.config';
