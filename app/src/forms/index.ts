export { Refusal, rule, rules, type } from './rules.ts';
export { useDiscardGuard } from './useDiscardGuard.ts';
export { useForm } from './useForm.ts';
