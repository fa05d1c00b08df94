export { default } from '../client/tailwind.config';
