export * from './ChoiceFields';
export * from './DiscardGuard';
export * from './FieldMessage';
export * from './TextField';
