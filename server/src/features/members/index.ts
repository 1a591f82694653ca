export { createMember, transferReference } from './members.ts';
