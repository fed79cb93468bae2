import { InvalidArgumentError, Option } from 'commander';

function parsePortOffset(text: string): number {
  if (/^\d{1,4}$/.test(text)) return Number(text);
  throw new InvalidArgumentError('Expected a whole number below 10000.');
}

export const PORT_OFFSET_OPTION = new Option(
  '--port-offset <number>',
  'added to every port; each offset has its own data',
)
  .argParser(parsePortOffset)
  .default(0);
