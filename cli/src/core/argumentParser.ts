import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';

/** Returns a parser for an option's value. `expected` completes the message "Expected …". */
export function createArgumentParser<Value>(
  schema: z.ZodType<Value>,
  expected: string,
): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text);
    if (result.success) return result.data;
    throw new InvalidArgumentError(`Expected ${expected}.`);
  };
}
