import type { Command } from 'commander';
import { z } from 'zod';
import { createArgumentParser } from '../core/argumentParser';
import { createProjectOption, type ProjectOptions } from '../core/projectOption';

export interface RinkOptions extends ProjectOptions {
  overpassUrl?: string;
  places?: string;
  credit?: string;
  creditUrl?: string;
  dryRun?: boolean;
  json?: boolean;
}

const EXPECTED_URL = 'an http or https URL';

/** Unlike `z.httpUrl`, this accepts a server of one's own at localhost or an IP address. */
const parseServerUrl = createArgumentParser(z.url({ protocol: /^https?$/ }), EXPECTED_URL);
const parsePublicUrl = createArgumentParser(z.httpUrl(), EXPECTED_URL);

export function addRinkOptions(command: Command): Command {
  return command
    .option(
      '--overpass-url <url>',
      'fetch every state and province from this Overpass endpoint',
      parseServerUrl,
    )
    .option(
      '--places <file>',
      'parks and buildings that name unnamed rinks (Overpass JSON, GeoJSON)',
    )
    .option('--credit <text>', 'attribution for the files that are not from OpenStreetMap')
    .option('--credit-url <url>', 'link for --credit', parsePublicUrl)
    .option('--dry-run', 'read and merge without a database')
    .option('--json', 'with --dry-run, print the rinks and skipped rows as JSON')
    .addOption(createProjectOption());
}
