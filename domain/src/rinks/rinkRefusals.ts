import { formatRetryDelay, type RefusalMessages } from '../refusals/refusalParams';

export const RINK_REFUSALS = {
  address_not_found:
    "We couldn't find that address in the US or Canada. Check it, or place the pin yourself.",
  geocoder_unavailable:
    "Address search isn't working right now. Try again, or place the pin yourself.",
  outside_service_area:
    'Fresh Sheet lists rinks in the US and Canada only. Go back and check the pin.',
  rink_request_limit: (params): string =>
    `You've added a lot of rinks today. You can add another in ${formatRetryDelay(params)}.`,
} satisfies RefusalMessages;
