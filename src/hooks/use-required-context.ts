import { type Context, use } from 'react';

export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = use(context);
  if (value === null) {
    throw new Error(`Context value is null: the component has no ${providerName} ancestor`);
  }
  return value;
}
