import { formatRetryDelay, type RefusalMessages } from '../refusals/refusalParams';

// A block shares its wording with other causes, so that the blocked user cannot detect it.
export const FREE_AGENCY_REFUSALS = {
  contact_unavailable: "This person can't be reached right now.",
  contact_limit_reached: (params): string =>
    `You've looked up a lot of people today. Try again in ${formatRetryDelay(params)}.`,
  notes_unavailable: "This person isn't taking notes right now.",
} satisfies RefusalMessages;
